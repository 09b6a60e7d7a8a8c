import type {AreaModule} from './areaModule';

export const documentsModule: AreaModule = {};
