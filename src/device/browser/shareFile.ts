import type {ShareOutcome} from '../Device';
import type {TemporaryFile} from '../FileStore';
import {readBlob} from './fileStore';

function downloadFile({uri, name}: TemporaryFile): ShareOutcome {
  const anchor = document.createElement('a');
  anchor.href = uri;
  anchor.download = name;
  anchor.click();
  return 'downloaded';
}

export async function shareFile(file: TemporaryFile): Promise<ShareOutcome> {
  const blob = await readBlob(file.uri).catch(() => undefined);
  if (!blob) {
    return 'failed';
  }
  const files = [new File([blob], file.name, {type: file.mimeType})];
  if (!navigator.canShare?.({files})) {
    return downloadFile(file);
  }
  try {
    await navigator.share({files});
    return 'shared';
  } catch (error) {
    // A slow download outlasts the click's activation, and sharing is then refused.
    const isCancelled = error instanceof Error && error.name === 'AbortError';
    return isCancelled ? 'cancelled' : downloadFile(file);
  }
}
