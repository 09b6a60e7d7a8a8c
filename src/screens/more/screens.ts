import type {AreaScreens} from '../../navigation/AreaScreens';
import {MoreScreen} from './MoreScreen';

export type MoreParams = {
  More: undefined;
};

export const moreScreens: AreaScreens<MoreParams> = {
  routes: {More: {component: MoreScreen, path: 'more'}},
};
