import type {IconName} from '../components';
import {useTranslation} from '../i18n/useTranslation';
import {TAB_NAMES, type TabName} from './routeParams';
import {useCanOpen} from './useCanOpen';

const TAB_ICONS: Record<TabName, IconName> = {
  Home: 'home',
  Customers: 'groups',
  Tickets: 'confirmation-number',
  Map: 'map',
  More: 'menu',
};

/** The tabs that the operator's group may open, in display order. */
export function useVisibleTabs() {
  const {t} = useTranslation();
  const canOpen = useCanOpen();
  return TAB_NAMES.filter(canOpen).map(name => ({
    name,
    icon: TAB_ICONS[name],
    label: t(`common.tabs.${name}`),
  }));
}
