import {z} from 'zod';
import type {Company} from '../admin/records';
import {checkCoordinatePair} from '../core/checkCoordinatePair';
import {defineWrite} from '../core/defineWrite';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../core/fields';
import {hasPermission} from '../core/permissions';
import type {RuleReader} from '../core/RecordReader';
import {accept, refuse} from '../core/result';
import {contractTermsSchema} from '../documents/records';
import {
  canAnnotateParent,
  listAnnotationPermissions,
  PARENT_COLLECTIONS,
  PARENT_TYPES,
} from '../history/parents';
import {loadContractTerms} from './loadContractTerms';
import {ATTACHMENT_KINDS, MAX_PHOTO_COUNT} from './records';
import {selectAttachments} from './selectAttachments';

async function loadCurrentTerms(
  reader: RuleReader,
  ticketId: string,
  company: Company,
) {
  const ticket = await reader.getRequired('tickets', ticketId);
  const customer = await reader.getRequired('customers', ticket.customerId);
  return loadContractTerms(reader, {ticket, customer, company});
}

export const addAttachment = defineWrite({
  name: 'addAttachment',
  route: 'POST /attachments',
  summary:
    'Attach a photo or a signature to a ticket or a feasibility request, in any state',
  permission: PARENT_TYPES.flatMap(listAnnotationPermissions),
  collection: 'attachments',
  operation: 'create',
  hasFile: true,
  dependsOnExistenceOnly: true,
  input: z.strictObject({
    id: idSchema,
    parentType: z.enum(PARENT_TYPES),
    parentId: idSchema,
    kind: z.enum(ATTACHMENT_KINDS),
    capturedAt: instantSchema,
    lat: latitudeSchema.nullable().default(null),
    lng: longitudeSchema.nullable().default(null),
    /** With a contract signature: what was shown. Defaults to the current records. */
    terms: contractTermsSchema.nullable().default(null),
  }),
  async load(reader, {parentType, parentId, kind, terms}, {company}) {
    // The lock on the parent serializes uploads, which keeps the photo count exact.
    await reader.getRequired(PARENT_COLLECTIONS[parentType], parentId);
    const attachments = await reader.find('attachments', 'parentId', parentId);
    const isContract = kind === 'contract_signature' && parentType === 'ticket';
    return {
      photoCount: selectAttachments(attachments, 'photo').length,
      terms: isContract
        ? terms ?? (await loadCurrentTerms(reader, parentId, company))
        : null,
    };
  },
  decide({photoCount, terms}, input, {actor, receivedAt}) {
    const {id, parentType, parentId, kind, lat, lng} = input;
    const isPermitted =
      canAnnotateParent(actor, parentType) &&
      (kind === 'photo' || hasPermission(actor, `${parentType}.state`));
    if (!isPermitted) {
      return refuse('forbidden');
    }
    const coordinateRefusal = checkCoordinatePair(input);
    if (coordinateRefusal) {
      return coordinateRefusal;
    }
    if (kind === 'photo' && photoCount >= MAX_PHOTO_COUNT) {
      return refuse('too_many_photos', {params: {max: MAX_PHOTO_COUNT}});
    }
    if (kind === 'contract_signature' && parentType !== 'ticket') {
      return refuse('contract_needs_ticket', {field: 'kind'});
    }
    if (kind === 'contract_signature' && lat === null) {
      return refuse('location_required', {field: 'lat'});
    }
    const capturedAt =
      input.capturedAt < receivedAt ? input.capturedAt : receivedAt;
    return accept({
      attachments: [
        {
          id,
          parentType,
          parentId,
          kind,
          fileKey: id,
          lat,
          lng,
          capturedAt,
          operatorId: actor.operatorId,
        },
      ],
      contracts: terms ? [{id, terms}] : [],
    });
  },
});
