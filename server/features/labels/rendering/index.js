import pLimit from 'p-limit';
import { Piscina } from 'piscina';

// One worker thread, which starts on first use and exits when idle to release its memory. The heap
// limits make V8 collect garbage early instead of growing.
const threadPool = new Piscina({
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 30_000,
  resourceLimits: { maxYoungGenerationSizeMb: 2, maxOldGenerationSizeMb: 192 },
});

// Previews enter the pool one at a time, so printing never waits behind those of a whole batch.
const limitPreviews = pLimit(1);

/** Runs the default export of `modulePath` on the worker thread. */
async function runOnWorker(modulePath, input) {
  const filename = new URL(modulePath, import.meta.url).href;
  return Buffer.from(await threadPool.run(input, { filename }));
}

/** @param {{pdfs: Buffer[], paper: '4x6' | 'letter'}} input */
export function composePdf(input) {
  return runOnWorker('./composePdf.js', input);
}

export function renderPreview(pdf) {
  return limitPreviews(() => runOnWorker('./renderPreview.js', pdf));
}
