import type {AreaModule} from './areaModule';

export const adminModule: AreaModule = {};
