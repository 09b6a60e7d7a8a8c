import {getAttachmentFile} from '../../domain/attachments/endpoints';
import {canReadRecord} from '../../domain/core/access';
import {accept, refuse} from '../../domain/core/result';
import {readStoredFile} from '../database/files';
import type {AreaModule} from './areaModule';
import {implementEndpoint} from './implementEndpoint';

export const attachmentsModule: AreaModule = {
  handlers: [
    implementEndpoint(getAttachmentFile, async ({context, actor, input}) => {
      const attachment = await context.records.get('attachments', input.id);
      const file =
        attachment &&
        canReadRecord(actor, 'attachments', attachment) &&
        (await readStoredFile(context.database, attachment.fileKey));
      return file ? accept(file) : refuse('not_found');
    }),
  ],
};
