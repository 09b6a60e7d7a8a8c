import type {AreaScreens} from '../../navigation/AreaScreens';

export type MapParams = {
  Map: {featureId?: string} | undefined;
};

export const mapScreens: AreaScreens<MapParams> = {
  routes: {},
};
