import assert from 'node:assert/strict';
import { buildShipment } from '../../../dev/sampleShipments.js';
import { buyLabelThrough } from '../apiDriver.js';

async function createUnpaidPurchase(api) {
  const { rates } = await api.quoteShipment(buildShipment());
  return (await api.createPurchase({ rate_ids: [rates[0].id] }, 'first-key')).purchase;
}

export const PURCHASE_CASES = {
  async 'a quote lists the domestic services, cheapest first'({ api }) {
    const { rates } = await api.quoteShipment(buildShipment());
    assert.deepEqual(
      rates.map((rate) => rate.service),
      ['ground_advantage', 'priority', 'priority_express'],
    );
  },

  async 'a paid purchase returns a ready label at the quoted price'(driver) {
    const label = await buyLabelThrough(driver);
    assert.equal(label.status, 'ready');
    assert.equal(label.cost_cents, label.rate.amount_cents);
  },

  async 'a purchase makes its recipient recent'(driver) {
    const label = await buyLabelThrough(driver);
    assert.deepEqual((await driver.api.listRecentRecipients()).recipients, [label.shipment.to]);
  },

  async 'completing an unpaid purchase leaves it awaiting payment'({ api }) {
    const { id } = await createUnpaidPurchase(api);
    const { purchase } = await api.completePurchase(id);
    assert.deepEqual([purchase.status, purchase.awaiting_payment], ['pending', true]);
  },

  async 'cancelling an unpaid purchase fails it with no label'({ api }) {
    const { id } = await createUnpaidPurchase(api);
    const { purchase } = await api.cancelPurchase(id);
    assert.deepEqual([purchase.failure.code, purchase.labels], ['payment_cancelled', []]);
  },

  async 'a purchase is found by its idempotency key'({ api }) {
    const { id } = await createUnpaidPurchase(api);
    assert.equal((await api.findPurchases('first-key')).purchases[0].id, id);
  },
};
