import {z} from 'zod';
import {addAttachment} from '../../../domain/attachments/addAttachment';
import type {AttachmentKind} from '../../../domain/attachments/records';
import type {ContractTerms} from '../../../domain/documents/records';
import {
  getParentFields,
  type WorkOrder,
} from '../../../domain/workOrders/workOrder';
import {prepareWrite} from '../../store/hooks';

export type SignatureKind = Exclude<AttachmentKind, 'photo'>;

/** A signature whose image is in the file store and that is not yet queued. */
export const capturedSignatureSchema = z.object({
  /** Fixed at capture, so that a signature cannot be attached twice. */
  attachmentId: z.string(),
  fileName: z.string(),
  capturedAt: z.string(),
  fix: z
    .object({lat: z.number(), lng: z.number(), accuracyMeters: z.number()})
    .nullable(),
  /** With a contract signature: exactly what the customer was shown. The write validates it. */
  terms: z.custom<ContractTerms>().optional(),
});
export type CapturedSignature = z.output<typeof capturedSignatureSchema>;

export function prepareSignatureWrite(
  parent: Pick<WorkOrder, 'type' | 'id'>,
  {attachmentId, fileName, capturedAt, fix, terms}: CapturedSignature,
) {
  return prepareWrite(
    addAttachment,
    {
      id: attachmentId,
      ...getParentFields(parent),
      kind: terms ? 'contract_signature' : 'signature',
      capturedAt,
      lat: fix?.lat,
      lng: fix?.lng,
      terms,
    },
    {file: {storedName: fileName}},
  );
}
