import type {Database} from './tables';

export interface StoredFile {
  contentType: string;
  content: Buffer;
}

const IMAGE_SIGNATURES = {
  'image/jpeg': Buffer.from('ffd8ff', 'hex'),
  'image/png': Buffer.from('89504e470d0a1a0a', 'hex'),
};

/** The media type of a JPEG or PNG file, whatever its sender declared. */
export function detectImageType(content: Buffer): string | undefined {
  return Object.entries(IMAGE_SIGNATURES).find(([, signature]) =>
    signature.equals(content.subarray(0, signature.length)),
  )?.[0];
}

export function readStoredFile(
  database: Database,
  key: string,
): Promise<StoredFile | undefined> {
  return database
    .selectFrom('files')
    .select(['contentType', 'content'])
    .where('key', '=', key)
    .executeTakeFirst();
}

export async function writeStoredFile(
  database: Database,
  key: string,
  file: StoredFile,
): Promise<void> {
  await database
    .insertInto('files')
    .values({key, ...file})
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet(({ref}) => ({
        contentType: ref('excluded.contentType'),
        content: ref('excluded.content'),
      })),
    )
    .execute();
}
