import type {AreaModule} from './areaModule';

export const routesModule: AreaModule = {};
