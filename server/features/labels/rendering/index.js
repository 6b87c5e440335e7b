import { Piscina } from 'piscina';

const IDLE_TIMEOUT_MS = 60_000;

/**
 * Returns a function that runs the default export of `workerPath` on a worker thread. The thread
 * starts on first use and exits when idle, which releases its memory.
 */
function createWorkerTask(workerPath) {
  const threadPool = new Piscina({
    filename: new URL(workerPath, import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
  });
  return async (input) => Buffer.from(await threadPool.run(input));
}

// Separate threads, so that printing never queues behind the previews of a batch.

/** @type {(input: {pdfs: Buffer[], paper: '4x6' | 'letter'}) => Promise<Buffer>} */
export const composePdf = createWorkerTask('./composePdf.js');

/** @type {(pdf: Buffer) => Promise<Buffer>} */
export const renderPreview = createWorkerTask('./renderPreview.js');
