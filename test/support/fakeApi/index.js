import cloneDeep from 'lodash/cloneDeep.js';
import mapValues from 'lodash/mapValues.js';
import { createFakeAccountCalls } from './accounts.js';
import { createFakeAddressCalls } from './addresses.js';
import { createApiError } from './errors.js';
import { createFakeLabelCalls } from './labels.js';
import { createFakeOrderCalls } from './orders.js';
import { createFakePlanCalls } from './plans.js';
import { createFakePurchaseCalls } from './purchases.js';
import { createFakeShipmentCalls } from './shipments.js';

/** An in-memory version of services/api, held to the real server by the API contract suite. */
export function createFakeApi() {
  const accountsByToken = new Map();
  const unauthorizedListeners = new Set();
  const interceptors = new Map();
  let token = null;

  /** The signed-in user's records: `{user, recipients, packages, quotes, purchases, labels}`. */
  function getAccount() {
    if (accountsByToken.has(token)) return accountsByToken.get(token);
    if (token) unauthorizedListeners.forEach((listener) => listener());
    throw createApiError(401, 'unauthorized');
  }

  const backend = { accountsByToken, getAccount };
  const calls = {
    ...createFakeAccountCalls(backend),
    ...createFakeAddressCalls(backend),
    ...createFakeShipmentCalls(backend),
    ...createFakePurchaseCalls(backend),
    ...createFakeLabelCalls(backend),
    ...createFakePlanCalls(backend),
    ...createFakeOrderCalls(backend),
    signOut: () => accountsByToken.delete(token),
  };

  const api = {
    ...mapValues(calls, (call, name) => async (...args) => {
      await interceptors.get(name)?.();
      return cloneDeep(await call(...args));
    }),
    setToken(newToken) {
      token = newToken;
    },
    onUnauthorized(listener) {
      unauthorizedListeners.add(listener);
      return () => {
        unauthorizedListeners.delete(listener);
      };
    },
  };

  return {
    api,
    getAccount,
    expireSessions: () => accountsByToken.clear(),

    /** Makes the call `name` reject with `error` until `restoreCall`. */
    failCall(name, error) {
      interceptors.set(name, () => Promise.reject(error));
    },

    /** Holds the call `name`. Returns `{resolve, reject}` to let it proceed or fail. */
    delayCall(name) {
      const controls = {};
      const pendingRelease = new Promise((resolve, reject) =>
        Object.assign(controls, { resolve, reject }),
      );
      interceptors.set(name, () => pendingRelease);
      return controls;
    },

    restoreCall: (name) => interceptors.delete(name),

    /** Stands in for the app's `confirmPayment` service. */
    async confirmPayment(payment) {
      getAccount().purchases.find(({ id }) => id === payment.id).awaiting_payment = false;
      return { outcome: 'submitted' };
    },
  };
}
