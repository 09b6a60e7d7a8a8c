import {
  findStandardCategory,
  type StandardCategory,
} from '../../../domain/tickets/categories';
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
