import {once} from 'node:events';
import path from 'node:path';
import {Worker} from 'node:worker_threads';
import {refuse, type Result} from '../../domain/core/result';
import {
  HEADER_SEARCH_ROWS,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
} from '../../domain/imports/limits';
import {SERVER_DIRECTORY} from '../config/paths';

const WORKER_DIRECTORY = path.join(SERVER_DIRECTORY, 'imports/workers');
const WORKER_TIMEOUT_MS = 120_000;
const WORKER_HEAP_MEGABYTES = 1024;
const RESOURCE_ERROR_CODES = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

export interface SheetRow {
  /** The 1-based row number that a spreadsheet program shows. */
  number: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** Without the empty rows. */
  rows: SheetRow[];
}

export interface Placemark {
  /** From the outermost folder to the innermost. */
  folderNames: string[];
  name: string;
  description: string;
  /** The extended data, as "key: value" lines. */
  attributeText: string;
  /** Longitude, latitude and optional altitude. Null for other shapes. */
  position: number[] | null;
}

interface WorkerOutputs {
  readText: string;
  readWorkbook: Sheet[];
  readKml: Placemark[];
}

/** Runs a synchronous file parser in a thread, within time and memory limits. */
export async function runWorker<Name extends keyof WorkerOutputs>(
  scriptName: Name,
  content: Buffer,
): Promise<Result<WorkerOutputs[Name]>> {
  const worker = new Worker(path.join(WORKER_DIRECTORY, `${scriptName}.js`), {
    execArgv: [],
    resourceLimits: {maxOldGenerationSizeMb: WORKER_HEAP_MEGABYTES},
    workerData: {
      content,
      maxBytes: MAX_IMPORT_BYTES,
      maxRows: MAX_IMPORT_ROWS,
      maxHeaderRows: HEADER_SEARCH_ROWS,
    },
  });
  try {
    const signal = AbortSignal.timeout(WORKER_TIMEOUT_MS);
    const [result] = await once(worker, 'message', {signal});
    return result;
  } catch (error) {
    const {code = ''} = error as NodeJS.ErrnoException;
    if (RESOURCE_ERROR_CODES.includes(code)) {
      return refuse('too_large', {params: {maxBytes: MAX_IMPORT_BYTES}});
    }
    throw error;
  } finally {
    await worker.terminate();
  }
}
