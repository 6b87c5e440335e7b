import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';

export const faultSchema = z.object({
  service: z.enum(['usps', 'payments', 'ebay', 'store-billing']),
  // Absent: every operation of the service.
  operation: z.string().optional(),
  mode: z.enum(['delay', 'fail', 'reject', 'lose-reply', 'busy']),
  // The delay for `delay`, and Retry-After for `busy`.
  ms: z.coerce.number().int().nonnegative().default(1000),
  times: z.coerce.number().int().positive().optional(),
});

/** The faults that tests and the control page have asked the stand-ins to show. */
export function createFaults() {
  let faults = [];
  const callCounts = new Map();

  function consumeFaults(service, operation) {
    const matches = faults.filter(
      (fault) => fault.service === service && (fault.operation ?? operation) === operation,
    );
    for (const fault of matches) {
      fault.remainingCount -= 1;
    }
    faults = faults.filter((fault) => fault.remainingCount > 0);
    return matches;
  }

  function getCallCount(service, operation) {
    return callCounts.get(`${service}/${operation}`) ?? 0;
  }

  return {
    getCallCount,

    add(fault) {
      const { times = Infinity, ...parsedFault } = faultSchema.parse(fault);
      faults.push({ ...parsedFault, remainingCount: times });
    },

    /** Removes the faults that match the given properties, or all faults. */
    clear({ service, operation } = {}) {
      faults = faults.filter(
        (fault) =>
          (service && fault.service !== service) || (operation && fault.operation !== operation),
      );
    },

    /**
     * Express middleware for one stand-in operation. `lose-reply` runs the operation and then
     * drops the connection; `fail`, `reject` and `busy` skip the operation.
     *
     * @param {(response, mode: 'fail' | 'reject' | 'busy', request) => void} sendFault Replies in
     *   the service's own format: a 5xx, a refusal or a 429.
     */
    intercept(service, operation, sendFault) {
      return async (request, response, next) => {
        callCounts.set(`${service}/${operation}`, getCallCount(service, operation) + 1);
        const matches = consumeFaults(service, operation);
        for (const fault of matches.filter(({ mode }) => mode === 'delay')) {
          await sleep(fault.ms, null, { ref: false });
        }
        const fault = matches.find(({ mode }) => mode !== 'delay');
        if (!fault) {
          next();
        } else if (fault.mode === 'lose-reply') {
          response.end = () => request.socket.destroy();
          next();
        } else {
          if (fault.mode === 'busy') {
            response.set('Retry-After', String(Math.ceil(fault.ms / 1000)));
          }
          sendFault(response, fault.mode, request);
        }
      };
    },
  };
}
