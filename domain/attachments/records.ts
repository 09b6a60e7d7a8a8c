import {z} from 'zod';
import {defineCollection} from '../core/defineCollection';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  recordShape,
} from '../core/fields';
import {getParentReadScope, PARENT_TYPES} from '../history/parents';

export const ATTACHMENT_KINDS = [
  'photo',
  'signature',
  'contract_signature',
] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

/** The limit for one ticket or feasibility request. */
export const MAX_PHOTO_COUNT = 10;

export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024;

export const attachmentSchema = z.object({
  ...recordShape,
  parentType: z.enum(PARENT_TYPES),
  parentId: idSchema,
  kind: z.enum(ATTACHMENT_KINDS),
  /** The key of the stored file, which equals the attachment's id. */
  fileKey: z.string(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  capturedAt: instantSchema,
  operatorId: idSchema,
});
export type Attachment = z.output<typeof attachmentSchema>;

export const attachmentCollection = defineCollection({
  schema: attachmentSchema,
  getReadScope: getParentReadScope,
  filterFields: ['parentId', 'parentType'],
  retention: 'with-parent',
});
