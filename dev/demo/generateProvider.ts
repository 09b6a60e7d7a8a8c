import type {RecordSet} from '../../domain/core/collections';
import {generateCompany} from './admin';
import {generateCustomers} from './customers';
import {DemoContext} from './DemoContext';
import {generateFeasibilities} from './feasibility';
import {generateFtth, generateOlts} from './ftth';
import {generateInvoices} from './invoices';
import {generateMapFeatures} from './map';
import {generateNotifications} from './notifications';
import {generateRoutes} from './routes';
import {generateLoans, generateStock} from './stock';
import {generateTickets} from './tickets';

export interface ProviderOptions {
  /** At least 10. */
  customerCount?: number;
  /** Months of invoices and closed tickets. */
  monthCount?: number;
  seed?: number;
  now?: Date;
  timeZone?: string;
}

/** Generates the records of an invented provider of any size. */
export function generateProvider({
  customerCount = 1310,
  monthCount = 4,
  seed = 1,
  now = new Date(),
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
}: ProviderOptions = {}): {records: RecordSet} {
  const demo = new DemoContext(seed, now.toISOString(), timeZone);
  generateCompany(demo);
  generateCustomers(demo, customerCount);
  generateOlts(demo);
  generateMapFeatures(demo);
  generateFtth(demo);
  generateStock(demo);
  generateLoans(demo);
  generateTickets(demo, monthCount);
  generateFeasibilities(demo);
  generateNotifications(demo);
  generateInvoices(demo, monthCount);
  generateRoutes(demo);
  return {records: demo.records};
}
