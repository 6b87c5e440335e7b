import { queryRow } from '../../db/queries.js';

export async function insertPayment(database, { purchase, processorRef, customerId, returnUrl }) {
  await database.query(
    `insert into payments (purchase_id, amount_cents, processor_ref, customer_id, return_url)
     values ($1, $2, $3, $4, $5)`,
    [purchase.id, purchase.amount_cents, processorRef, customerId, returnUrl],
  );
}

export function findPayment(database, purchaseId) {
  return queryRow(database, 'select * from payments where purchase_id = $1', [purchaseId]);
}

export async function setClientSecret(database, { purchaseId, clientSecret }) {
  await database.query('update payments set client_secret = $2 where purchase_id = $1', [
    purchaseId,
    clientSecret,
  ]);
}

/** Records the final amount: `succeeded` when anything was captured, otherwise `failed`. */
export async function settlePayment(database, { purchaseId, capturedCents, method }) {
  await database.query(
    `update payments
     set captured_cents = $2, method = $3,
       status = case when $2 > 0 then 'succeeded' else 'failed' end
     where purchase_id = $1`,
    [purchaseId, capturedCents, method],
  );
}

export async function addRefundedAmount(database, { paymentId, amountCents }) {
  await database.query(
    `update payments
     set refunded_cents = refunded_cents + $2,
       status = case when refunded_cents + $2 = captured_cents then 'refunded' else status end
     where id = $1`,
    [paymentId, amountCents],
  );
}
