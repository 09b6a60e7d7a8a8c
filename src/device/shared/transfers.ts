import {
  STALL_TIMEOUT_MS,
  type TransferFailure,
  type UploadRequest,
} from '../FileTransfer';

export interface StallTimer {
  /** Aborts when the timer expires. */
  signal: AbortSignal;
  restart(timeoutMs?: number): void;
}

/** Runs `transfer`, and maps its rejection or a stall to a `TransferFailure`. */
export async function runTransfer<Result>(
  transfer: (stallTimer: StallTimer) => Promise<Result>,
): Promise<Result | TransferFailure> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;

  function restart(timeoutMs = STALL_TIMEOUT_MS) {
    clearTimeout(timer);
    if (!isSettled) {
      timer = setTimeout(() => controller.abort(), timeoutMs);
    }
  }

  restart();
  try {
    return await transfer({signal: controller.signal, restart});
  } catch {
    return {kind: controller.signal.aborted ? 'timeout' : 'network_error'};
  } finally {
    isSettled = true;
    clearTimeout(timer);
  }
}

export function reportUploadProgress(
  request: UploadRequest,
  stallTimer: StallTimer,
  fraction: number,
) {
  stallTimer.restart(fraction >= 1 ? request.responseTimeoutMs : undefined);
  request.onProgress?.(fraction);
}

export function listFormFields({fields}: UploadRequest) {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ({name, data: String(value)}));
}

/** A captive portal answers any request with status 200 and an HTML page. */
export function isFileResponse(status: number, mimeType: string): boolean {
  return status === 200 && mimeType !== 'text/html';
}

export function parseMimeType(contentType: string): string {
  return contentType.replace(/;.*/, '').trim().toLowerCase();
}
