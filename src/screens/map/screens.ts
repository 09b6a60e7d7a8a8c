import type {AreaScreens} from '../../navigation/AreaScreens';
import {MapFeatureFormScreen} from './MapFeatureFormScreen';
import {MapScreen} from './MapScreen';

export type MapParams = {
  Map: {featureId?: string} | undefined;
  MapFeatureForm: {featureId?: string; coordinates?: string} | undefined;
};

export const mapScreens: AreaScreens<MapParams> = {
  routes: {
    Map: {component: MapScreen, path: 'map', permission: 'map.view'},
    MapFeatureForm: {
      component: MapFeatureFormScreen,
      path: 'map/form',
      tab: 'Map',
      permission: 'map.view',
    },
  },
};
