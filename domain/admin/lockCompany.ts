import type {RecordReader} from '../core/RecordReader';
import {COMPANY_ID} from './records';

/**
 * Serializes, on the server, the writes whose rule spans a whole collection,
 * such as a unique name. Call it before `reader.list`, which locks nothing.
 */
export async function lockCompany(reader: RecordReader): Promise<void> {
  await reader.get('company', COMPANY_ID);
}
