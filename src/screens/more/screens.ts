import type {AreaScreens} from '../../navigation/AreaScreens';

export type MoreParams = {
  More: undefined;
};

export const moreScreens: AreaScreens<MoreParams> = {
  routes: {},
};
