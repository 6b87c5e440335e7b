import { buildRecipientText, buildTagText } from '@parcelwren/rules/labelSearch';
import { queryRow, queryRows } from '../../db/queries.js';

/** Inserts a label in status `purchasing` and returns its id. */
export async function insertLabel(
  database,
  { userId, shipmentId, rateId, costCents, discountCents, now },
) {
  const recipient = await queryRow(
    database,
    `select name, company, city from addresses
     where id = (select to_id from shipments where id = $1)`,
    [shipmentId],
  );
  const { id } = await queryRow(
    database,
    `insert into labels
       (user_id, shipment_id, rate_id, cost_cents, discount_cents, created_at, recipient_text, status)
     values ($1, $2, $3, $4, $5, $6, $7, 'purchasing')
     returning id`,
    [userId, shipmentId, rateId, costCents, discountCents, now, buildRecipientText(recipient)],
  );
  return id;
}

/** Moves a `purchasing` label to `ready` and stores its documents. Repeating it changes nothing. */
export async function releaseLabel(
  database,
  { labelId, trackingNumber, pdf, qrPng, labelBrokerId },
) {
  await database.query(
    `with released as (
       update labels set status = 'ready', tracking_number = $2, label_broker_id = $3
       where id = $1 and status = 'purchasing' returning id)
     insert into label_documents (label_id, pdf, qr_png) select id, $4, $5 from released`,
    [labelId, trackingNumber, labelBrokerId, pdf, qrPng],
  );
}

/** Compare-and-set: returns the updated row, or null when the status is not in `fromStatuses`. */
export function setLabelStatus(database, { labelId, fromStatuses, status, statusDetail = null }) {
  return queryRow(
    database,
    `update labels set status = $3, status_detail = $4
     where id = $1 and status = any($2) returning *`,
    [labelId, fromStatuses, status, statusDetail],
  );
}

/** Returns the `labels` row, locked until the transaction ends, or null. */
export function lockLabel(transaction, labelId) {
  return queryRow(transaction, 'select * from labels where id = $1 for no key update', [labelId]);
}

export async function updateLabel(database, { labelId, tags, archived }) {
  await database.query('update labels set tags = $2, tag_text = $3, archived = $4 where id = $1', [
    labelId,
    tags,
    buildTagText(tags),
    archived,
  ]);
}

export async function deleteLabel(database, labelId) {
  await database.query('delete from labels where id = $1', [labelId]);
}

/** Returns `labels` rows in no particular order. Erasing a buyer's data deletes the stored PDF. */
export function findLabelRows(database, labelIds) {
  return queryRows(
    database,
    `select *, exists (select from label_documents where label_id = id) as has_stored_pdf
     from labels where id = any($1)`,
    [labelIds],
  );
}

export function findLabelRates(database, rateIds) {
  return queryRows(database, 'select * from rates where id = any($1)', [rateIds]);
}

/** Newest first. */
export function listLabelEvents(database, labelIds) {
  return queryRows(
    database,
    `select id, label_id, code, description, city, status, status_detail, is_pre_shipment,
       occurred_at
     from tracking_events where label_id = any($1) order by occurred_at desc, id`,
    [labelIds],
  );
}
