import type {TFunction} from 'i18next';
import {
  findStandardCategory,
  type StandardCategory,
} from '../../../domain/tickets/categories';
import type {Ticket} from '../../../domain/tickets/records';
import type {IconName} from '../../components';

export const TICKET_ICON = 'confirmation-number';

const CATEGORY_ICONS: Record<StandardCategory, IconName> = {
  noSignal: 'wifi-off',
  slowConnection: 'speed',
  installation: 'router',
  equipmentPickup: 'inventory-2',
  wifiProblem: 'wifi',
  relocation: 'local-shipping',
};

export function getCategoryIcon(category: string): IconName {
  const standardCategory = findStandardCategory(category);
  return standardCategory ? CATEGORY_ICONS[standardCategory] : TICKET_ICON;
}

/** "#1042", or "New" until the server assigns the number. */
export function formatTicketNumber(
  t: TFunction,
  {number}: Pick<Ticket, 'number'>,
): string {
  return number === null ? t('common.new') : `#${number}`;
}
