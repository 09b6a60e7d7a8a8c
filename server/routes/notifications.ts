import type {AreaModule} from './areaModule';

export const notificationsModule: AreaModule = {};
