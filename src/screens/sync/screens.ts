import type {AreaScreens} from '../../navigation/AreaScreens';

export type SyncParams = {
  Sync: undefined;
};

export const syncScreens: AreaScreens<SyncParams> = {
  routes: {},
};
