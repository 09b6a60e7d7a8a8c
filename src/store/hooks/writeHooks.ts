import {useState} from 'react';
import {
  toRecordKey,
  type CollectionName,
} from '../../../domain/core/collections';
import type {RecordVersions} from '../../../domain/core/defineWrite';
import {useWorkspace} from './engineHooks';

export function useSubmitWrite() {
  return useWorkspace().submitWrite;
}

export function useSubmitWrites() {
  return useWorkspace().submitWrites;
}

/** The version that `record` had when the form first saw it, for the `bases` option. */
export function useFormBases(
  collection: CollectionName,
  record: {id: string; updatedAt: string} | null | undefined,
): RecordVersions {
  const [bases, setBases] = useState<RecordVersions>({});
  if (record && !bases[toRecordKey(collection, record.id)]) {
    setBases({[toRecordKey(collection, record.id)]: record.updatedAt});
  }
  return bases;
}
