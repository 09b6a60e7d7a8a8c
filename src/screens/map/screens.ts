import type {AreaScreens} from '../../navigation/AreaScreens';
import {MapFeatureFormScreen} from './MapFeatureFormScreen';
import {MapScreen} from './MapScreen';

export type MapParams = {
  Map: {featureId?: string} | undefined;
  /** The map above another record, so that Back returns to that record. */
  SplitterBox: {featureId?: string};
  MapFeatureForm: {featureId?: string; coordinates?: string} | undefined;
};

export const mapScreens: AreaScreens<MapParams> = {
  routes: {
    Map: {component: MapScreen, path: 'map', permission: 'map.view'},
    SplitterBox: {
      component: MapScreen,
      path: 'map/box',
      tab: 'Map',
      permission: 'map.view',
    },
    MapFeatureForm: {
      component: MapFeatureFormScreen,
      path: 'map/form',
      tab: 'Map',
      permission: 'map.view',
    },
  },
};
