import {v4 as createRandomUuid, v5 as createNameBasedUuid} from 'uuid';

/** Changing this namespace changes every derived id. */
const ID_NAMESPACE = '6b1f0c52-93d4-4a7e-8c21-5f0e7a3d9b64';

export function createId(): string {
  return createRandomUuid();
}

/** The same id for the same `parts`, on every device and on the server. */
export function deriveId(...parts: string[]): string {
  return createNameBasedUuid(JSON.stringify(parts), ID_NAMESPACE);
}
