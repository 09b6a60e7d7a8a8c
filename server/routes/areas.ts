import {adminModule} from './admin';
import type {AreaModule} from './areaModule';
import {attachmentsModule} from './attachments';
import {authModule} from './auth';
import {documentsModule} from './documents';
import {ftthModule} from './ftth';
import {importsModule} from './imports';
import {mapModule} from './map';
import {notificationsModule} from './notifications';
import {routesModule} from './routes';
import {syncModule} from './sync';

const modules: readonly AreaModule[] = [
  syncModule,
  authModule,
  adminModule,
  attachmentsModule,
  documentsModule,
  ftthModule,
  importsModule,
  mapModule,
  notificationsModule,
  routesModule,
];

export const HANDLERS = modules.flatMap(area => area.handlers ?? []);
export const EFFECTS = modules.flatMap(area => area.effects ?? []);
export const TASKS = modules.flatMap(area => area.tasks ?? []);
export const DECORATORS = modules.flatMap(area => area.decorators ?? []);
