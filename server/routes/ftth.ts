import type {AreaModule} from './areaModule';

export const ftthModule: AreaModule = {};
