import { queryRows } from '../../db/queries.js';

// With the delays of claimRefund, five attempts span 15 minutes.
const STALLED_REFUND_RETRY_COUNT = 5;

/** Refunds that are disputed, have bounced or keep failing, oldest first. */
export function listProblemRefunds(database) {
  return queryRows(
    database,
    `select refunds.id,
       case when refunds.state = 'disputed' then 'disputed'
         when bounce_count > 0 then 'bounced'
         else 'stalled in ' || refunds.state end as problem,
       refunds.amount_cents, tracking_number, payments.processor_ref as payment, requested_at
     from refunds
       join payments on payments.id = payment_id
       left join purchase_items on purchase_items.id = purchase_item_id
     where refunds.state = 'disputed'
       or (due_at is not null and (bounce_count > 0 or retry_count >= $1))
     order by requested_at`,
    [STALLED_REFUND_RETRY_COUNT],
  );
}

export function listStalledPurchases(database, createdBefore) {
  return queryRows(
    database,
    `select purchases.id, state, purchases.amount_cents, processor_ref as payment, created_at
     from purchases join payments on purchase_id = purchases.id
     where due_at is not null and created_at < $1 order by created_at`,
    [createdBefore],
  );
}

/** Postage that USPS bills to the operator and that no user has paid for. */
export function listUnrecoveredPostage(database, since) {
  return queryRows(
    database,
    `select problem, tracking_number, carrier_key, quoted_cents,
       carrier_amount_cents as billed_cents, created_at
     from purchase_items item
       join purchases on purchases.id = purchase_id,
       lateral (select item.amount_cents + item.discount_cents as quoted_cents) quote,
       lateral (select case
         when cancel_outcome in ('disputed', 'denied') then 'cancellation ' || cancel_outcome
         when cancel_due_at is not null and cancel_outcome is null then 'cancellation pending'
         when item.state = 'succeeded' and carrier_amount_cents > quoted_cents
           then 'billed above the quote'
         end as problem) diagnosis
     where created_at >= $1 and problem is not null order by created_at`,
    [since],
  );
}
