import {adminWrites} from '../admin/writes';
import {attachmentWrites} from '../attachments/writes';
import {customerWrites} from '../customers/writes';
import {documentWrites} from '../documents/writes';
import {feasibilityWrites} from '../feasibility/writes';
import {ftthWrites} from '../ftth/writes';
import {historyWrites} from '../history/writes';
import {invoiceWrites} from '../invoices/writes';
import {loanWrites} from '../loans/writes';
import {mapWrites} from '../map/writes';
import {notificationWrites} from '../notifications/writes';
import {routeWrites} from '../routes/writes';
import {serviceWrites} from '../services/writes';
import {stockWrites} from '../stock/writes';
import {ticketWrites} from '../tickets/writes';
import type {AnyWrite} from './defineWrite';

const declaredWrites = [
  ...adminWrites,
  ...attachmentWrites,
  ...customerWrites,
  ...documentWrites,
  ...feasibilityWrites,
  ...ftthWrites,
  ...historyWrites,
  ...invoiceWrites,
  ...loanWrites,
  ...mapWrites,
  ...notificationWrites,
  ...routeWrites,
  ...serviceWrites,
  ...stockWrites,
  ...ticketWrites,
] as const;

export type WriteName = (typeof declaredWrites)[number]['name'];

/** Every write. Only these have routes. */
export const WRITES: readonly AnyWrite[] = declaredWrites;

export function findWrite(name: string): AnyWrite | undefined {
  return WRITES.find(write => write.name === name);
}
