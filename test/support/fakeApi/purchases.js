import { randomInt, randomUUID } from 'node:crypto';
import { addDays } from '@parcelwren/rules/time';
import { computeImpbCheckDigit } from '@parcelwren/rules/trackingNumbers';
import sumBy from 'lodash/sumBy.js';
import { findById } from './errors.js';

function findRate(account, rateId) {
  return findById(
    account.quotes.flatMap((quote) => quote.rates),
    rateId,
  );
}

function buildLabel(account, rateId) {
  const rate = findRate(account, rateId);
  const digits = `920019012${randomInt(1e11, 1e12)}`;
  const id = randomUUID();
  return {
    id,
    shipment_id: rate.shipment_id,
    rate_id: rate.id,
    tracking_number: `${digits}${computeImpbCheckDigit(digits)}`,
    pdf_url: `/v1/labels/${id}/pdf`,
    label_broker_id: null,
    cost_cents: rate.amount_cents,
    discount_cents: 0,
    status: 'ready',
    status_detail: null,
    tags: [],
    archived: false,
    created_at: new Date().toISOString(),
    last_event_at: null,
    expected_delivery_date: null,
    refundable_until: addDays(new Date(), 28).toISOString(),
    refund: null,
    service: rate.service,
    shipment: findById(
      account.quotes.map((quote) => quote.shipment),
      rate.shipment_id,
    ),
    rate,
    events: [],
  };
}

export function createFakePurchaseCalls({ getAccount }) {
  const purchasesByKey = new Map();

  return {
    createPurchase({ rate_ids }, idempotencyKey) {
      const account = getAccount();
      if (!purchasesByKey.has(idempotencyKey)) {
        const purchase = {
          id: randomUUID(),
          status: 'pending',
          awaiting_payment: true,
          amount_cents: sumBy(rate_ids, (rateId) => findRate(account, rateId).amount_cents),
          charged_cents: 0,
          completed_count: 0,
          failure: null,
          items: rate_ids.map((rate_id) => ({ rate_id, status: 'pending' })),
          labels: [],
        };
        purchasesByKey.set(idempotencyKey, purchase);
        account.purchases.push(purchase);
      }
      const purchase = purchasesByKey.get(idempotencyKey);
      return { purchase, payment: { id: purchase.id } };
    },

    completePurchase(id) {
      const account = getAccount();
      const purchase = findById(account.purchases, id);
      if (purchase.status !== 'pending' || purchase.awaiting_payment) return { purchase };
      const labels = purchase.items.map((item) => buildLabel(account, item.rate_id));
      account.labels.unshift(...labels);
      Object.assign(purchase, {
        status: 'succeeded',
        charged_cents: purchase.amount_cents,
        completed_count: labels.length,
        items: labels.map((label) => ({
          rate_id: label.rate_id,
          label_id: label.id,
          status: 'succeeded',
        })),
        labels,
      });
      return { purchase };
    },

    cancelPurchase(id) {
      const purchase = findById(getAccount().purchases, id);
      if (purchase.status === 'pending') {
        const failure = { code: 'payment_cancelled', message: 'The payment was canceled.' };
        Object.assign(purchase, { status: 'failed', awaiting_payment: false, failure });
      }
      return { purchase };
    },

    getPurchase: (id) => ({ purchase: findById(getAccount().purchases, id) }),
    findPurchases: (key) => ({
      purchases: purchasesByKey.has(key) ? [purchasesByKey.get(key)] : [],
    }),
    listPaymentMethods: () => ({ payment_methods: [] }),
  };
}
