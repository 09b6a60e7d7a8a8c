import type {AreaModule} from './areaModule';

export const importsModule: AreaModule = {};
