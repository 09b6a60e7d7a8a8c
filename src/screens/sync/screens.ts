import type {AreaScreens} from '../../navigation/AreaScreens';
import {CachePreloader} from './components/CachePreloader';
import {SyncAlerts} from './components/SyncAlerts';
import {SyncScreen} from './SyncScreen';

export type SyncParams = {
  Sync: undefined;
};

export const syncScreens: AreaScreens<SyncParams> = {
  routes: {Sync: {component: SyncScreen, path: 'sync', besideList: 'More'}},
  background: [SyncAlerts, CachePreloader],
};
