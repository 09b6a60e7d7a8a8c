import type {AreaScreens} from '../../navigation/AreaScreens';
import {HomeScreen} from './HomeScreen';

export type HomeParams = {
  Home: undefined;
};

export const homeScreens: AreaScreens<HomeParams> = {
  routes: {
    Home: {component: HomeScreen, path: 'home'},
  },
};
