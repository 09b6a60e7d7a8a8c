import {adminEndpoints} from '../admin/endpoints';
import {attachmentEndpoints} from '../attachments/endpoints';
import {authEndpoints} from '../auth/endpoints';
import {documentEndpoints} from '../documents/endpoints';
import {ftthEndpoints} from '../ftth/endpoints';
import {importEndpoints} from '../imports/endpoints';
import {mapEndpoints} from '../map/endpoints';
import {notificationEndpoints} from '../notifications/endpoints';
import {routeEndpoints} from '../routes/endpoints';
import {syncEndpoints} from '../sync/endpoints';
import type {AnyEndpoint} from './defineEndpoint';

/** Every route that is neither a write nor a generic collection read. */
export const ENDPOINTS: readonly AnyEndpoint[] = [
  ...authEndpoints,
  ...syncEndpoints,
  ...adminEndpoints,
  ...attachmentEndpoints,
  ...documentEndpoints,
  ...ftthEndpoints,
  ...importEndpoints,
  ...mapEndpoints,
  ...notificationEndpoints,
  ...routeEndpoints,
];
