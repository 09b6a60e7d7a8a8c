import type {AreaScreens} from '../../navigation/AreaScreens';

export type HomeParams = {
  Home: undefined;
};

export const homeScreens: AreaScreens<HomeParams> = {
  routes: {},
};
