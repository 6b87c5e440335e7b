import { createAccountCalls } from './accounts.js';
import { createAddressCalls } from './addresses.js';
import { createHttpClient } from './httpClient.js';
import { createLabelCalls } from './labels.js';
import { createOrderCalls } from './orders.js';
import { createPlanCalls } from './plans.js';
import { createPurchaseCalls } from './purchases.js';
import { createShipmentCalls } from './shipments.js';

/** The client of our API. Each call resolves with the JSON reply or rejects with an AppError. */
export function createApi(options) {
  const { sendRequest, setToken, onUnauthorized } = createHttpClient(options);
  return {
    setToken,
    onUnauthorized,
    ...createAccountCalls(sendRequest),
    ...createAddressCalls(sendRequest),
    ...createShipmentCalls(sendRequest),
    ...createPurchaseCalls(sendRequest),
    ...createLabelCalls(sendRequest),
    ...createPlanCalls(sendRequest),
    ...createOrderCalls(sendRequest),
  };
}
