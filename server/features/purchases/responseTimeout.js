import { setTimeout as sleep } from 'node:timers/promises';

/** How long a request waits for work that then continues in the background. */
export const RESPONSE_TIMEOUT_MS = 15_000;

/** Waits until `task` settles or `timeoutMs` passes. Shutdown waits for the task in either case. */
export async function waitForTask({ tasks }, task, timeoutMs = RESPONSE_TIMEOUT_MS) {
  const timer = new AbortController();
  try {
    await Promise.race([tasks.track(task), sleep(timeoutMs, null, { signal: timer.signal })]);
  } finally {
    timer.abort();
  }
}
