import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { createRateLimitError } from '../../../http/errors.js';
import { createReadError } from './errors.js';
import type { Workbook, WorkerInput, WorkerResult } from './types.js';
import { unzipArchive } from './unzip.js';

const WORKER_URL = new URL('./workbookWorker.js', import.meta.url);
const WORKER_TIMEOUT_MS = 10_000;
const WORKER_RESOURCE_LIMITS = { maxOldGenerationSizeMb: 48, maxYoungGenerationSizeMb: 4 };
/** Each queued request holds its upload and a database connection. */
const MAX_QUEUE_LENGTH = 5;

const SIGNATURE_LENGTH = 256;
const ZIP_SIGNATURE = 'PK\x03\x04';
const BINARY_XLS_SIGNATURE = '\xD0\xCF\x11\xE0';
const MARKUP_SIGNATURE = /^(\xEF\xBB\xBF)?\s*</;

const queuedReads = new Set<Promise<Workbook>>();

/** Reads a CSV or spreadsheet file in a worker thread. One file is read at a time, which bounds the process's memory. */
export async function readWorkbook(content: Buffer): Promise<Workbook> {
  if (queuedReads.size >= MAX_QUEUE_LENGTH) {
    throw createRateLimitError('importBusy', 'Other rosters are being read right now. Try again in a moment.');
  }
  const read = Promise.allSettled(queuedReads).then(async () => {
    const result = await runWorker(await createWorkerInput(content));
    if ('failure' in result) throw createReadError(result.failure);
    return result.workbook;
  });
  queuedReads.add(read);
  return read.finally(() => queuedReads.delete(read));
}

/** The content decides the format, because a file's name is often wrong. */
async function createWorkerInput(content: Buffer): Promise<WorkerInput> {
  const signature = content.toString('latin1', 0, SIGNATURE_LENGTH);
  if (signature.startsWith(ZIP_SIGNATURE)) return { format: 'xlsx', entries: await unzipArchive(content) };
  const isXls = signature.startsWith(BINARY_XLS_SIGNATURE) || MARKUP_SIGNATURE.test(signature);
  return { format: isXls ? 'xls' : 'csv', content };
}

async function runWorker(workerData: WorkerInput): Promise<WorkerResult> {
  const worker = new Worker(WORKER_URL, { workerData, resourceLimits: WORKER_RESOURCE_LIMITS, execArgv: [] });
  try {
    const [result] = await once(worker, 'message', { signal: AbortSignal.timeout(WORKER_TIMEOUT_MS) });
    return result as WorkerResult;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR') return { failure: 'tooLarge' };
    throw error;
  } finally {
    // A worker that runs out of memory while it stops emits an error, which would otherwise end the process.
    await worker.on('error', () => undefined).terminate();
  }
}
