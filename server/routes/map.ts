import type {AreaModule} from './areaModule';

export const mapModule: AreaModule = {};
