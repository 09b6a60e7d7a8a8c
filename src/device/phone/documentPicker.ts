import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type {DocumentPicker, DocumentResult} from '../FileStore';
import {getFileSize, toPath, toSafeFileName} from './paths';

const CANCELLATION_CODES: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

async function pickDocument(): Promise<DocumentResult> {
  // No type filter: providers label CSV, KML and KMZ inconsistently, and a
  // filter would make such files impossible to select.
  const [document] = await pick();
  const name = document.name ?? 'document';
  // Android returns a content:// URI, which cannot be uploaded as a path.
  const [copy] = await keepLocalCopy({
    files: [{uri: document.uri, fileName: toSafeFileName(name)}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    return {kind: 'failed'};
  }
  return {
    kind: 'picked',
    file: {
      uri: copy.localUri,
      name,
      mimeType: document.type ?? 'application/octet-stream',
      sizeBytes: await getFileSize(toPath(copy.localUri)),
    },
  };
}

export const documentPicker: DocumentPicker = {
  pick: () =>
    pickDocument().catch((error: unknown) =>
      isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code)
        ? {kind: 'cancelled'}
        : {kind: 'failed'},
    ),
};
