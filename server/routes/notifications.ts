import {sql} from 'kysely';
import {listNotifications} from '../../domain/notifications/endpoints';
import {matchField} from '../database/conditions';
import type {AreaModule} from './areaModule';
import {listRecords} from './collections';
import {implementEndpoint} from './implementEndpoint';

export const notificationsModule: AreaModule = {
  handlers: [
    implementEndpoint(listNotifications, call => {
      const {since, parentId, ...paging} = call.input;
      return listRecords(call, 'notifications', paging, [
        ...(since ? [sql`created_at > ${since}`] : []),
        ...(parentId ? [matchField('parentId', parentId)] : []),
      ]);
    }),
  ],
};
