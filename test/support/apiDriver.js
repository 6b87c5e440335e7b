import { randomUUID } from 'node:crypto';
import { buildShipment } from '../../dev/sampleShipments.js';
import { TEST_CARDS } from '../../dev/testCards.js';

// A driver is `{api, confirmPayment}`: the app's own client, or the fake API.

export const NEW_CARD = {
  type: 'newCard',
  number: TEST_CARDS.succeeds.number,
  expiry: { month: '12', year: '2040' },
  cvc: '123',
  holderName: 'Robin Alder',
  save: false,
};

function generateCredentials() {
  return { email: `user-${randomUUID().slice(0, 8)}@example.com`, password: 'a long password' };
}

export async function signUpThrough({ api }, credentials = generateCredentials()) {
  const session = await api.signUp(credentials);
  api.setToken(session.token);
  return session;
}

export async function buyLabelThrough({ api, confirmPayment }, shipmentOverrides) {
  const { rates } = await api.quoteShipment(buildShipment(shipmentOverrides));
  const { purchase, payment } = await api.createPurchase({ rate_ids: [rates[0].id] }, randomUUID());
  await confirmPayment(payment, NEW_CARD);
  return (await api.completePurchase(purchase.id)).purchase.labels[0];
}
