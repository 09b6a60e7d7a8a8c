import type {AreaModule} from './areaModule';

export const stockModule: AreaModule = {};
