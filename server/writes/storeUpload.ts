import type {AnyRecord} from '../../domain/core/collections';
import {refuse, type Refusal} from '../../domain/core/result';
import {detectImageType, writeStoredFile} from '../database/files';
import type {Database} from '../database/tables';

/** Stores the image of a multipart write under the file key of its `target`. */
export async function storeUpload(
  database: Database,
  target: AnyRecord | undefined,
  content: Buffer | undefined,
): Promise<Refusal | undefined> {
  if (!content?.length) {
    return refuse('required', {field: 'file'});
  }
  const contentType = detectImageType(content);
  if (!contentType) {
    return refuse('unsupported_image', {field: 'file'});
  }
  const key = target?.fileKey ?? target?.logoKey;
  if (typeof key !== 'string') {
    throw new Error('The target of a write with hasFile has no file key');
  }
  await writeStoredFile(database, key, {contentType, content});
  return undefined;
}
