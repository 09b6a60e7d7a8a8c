import {toRecordKey, type RecordKey} from '../../../../domain/core/collections';
import type {Customer} from '../../../../domain/customers/records';
import type {DocumentReference} from '../../../../domain/documents/records';
import {useRecordQuery} from '../../../store/hooks';
import type {LocalReader} from '../../../sync/cache/LocalReader';

export interface CustomerDocument extends DocumentReference {
  /** The number of the invoice, or of the ticket that the document belongs to. */
  number: number | null;
  customer: Customer | undefined;
  /** The records whose queued changes the server needs before it makes the PDF. */
  settledKeys: RecordKey[];
}

/** The invoice or ticket behind a document, with the keys of the records that it prints. */
async function findSource(
  reader: LocalReader,
  {documentType, documentId}: DocumentReference,
) {
  switch (documentType) {
    case 'invoice':
      return {
        record: await reader.get('invoices', documentId),
        settledKeys: [toRecordKey('invoices', documentId)],
      };
    case 'contract': {
      const signature = await reader.get('attachments', documentId);
      return {
        record: signature && (await reader.get('tickets', signature.parentId)),
        settledKeys: [toRecordKey('attachments', documentId)],
      };
    }
    case 'visit_report': {
      const attachments = await reader.find(
        'attachments',
        'parentId',
        documentId,
      );
      return {
        record: await reader.get('tickets', documentId),
        settledKeys: [
          toRecordKey('tickets', documentId),
          ...attachments.map(({id}) => toRecordKey('attachments', id)),
        ],
      };
    }
    default:
      // A type from a typed URL can be any text.
      return {record: undefined, settledKeys: []};
  }
}

export function useDocument({documentType, documentId}: DocumentReference) {
  return useRecordQuery(
    async (reader): Promise<CustomerDocument | undefined> => {
      const {record, settledKeys} = await findSource(reader, {
        documentType,
        documentId,
      });
      if (!record) {
        return undefined;
      }
      const customer = await reader.get('customers', record.customerId);
      return {
        documentType,
        documentId,
        number: record.number,
        customer,
        settledKeys,
      };
    },
    [documentType, documentId],
  );
}
