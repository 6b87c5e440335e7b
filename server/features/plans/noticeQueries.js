import { queryRow } from '../../db/queries.js';

/** Returns null when the label is deleted or will not be mailed. */
export function findMailableLabel(database, labelId) {
  return queryRow(
    database,
    `select labels.user_id, labels.shipment_id, labels.tracking_number, rates.service
     from labels join rates on rates.id = labels.rate_id
     where labels.id = $1 and labels.tracking_number is not null
       and labels.status not in ('refund_requested', 'refunded')`,
    [labelId],
  );
}

/** Returns false when the label's notice was already claimed. */
export async function claimNotice(database, { labelId, now }) {
  const { rowCount } = await database.query(
    'insert into shipping_notices (label_id, created_at) values ($1, $2) on conflict do nothing',
    [labelId, now],
  );
  return rowCount === 1;
}

export async function releaseNotice(database, labelId) {
  await database.query('delete from shipping_notices where label_id = $1', [labelId]);
}

export async function insertOptOut(database, { emailHash, now }) {
  await database.query(
    `insert into shipping_notice_opt_outs (email_hash, created_at) values ($1, $2)
     on conflict do nothing`,
    [emailHash, now],
  );
}

export async function hasOptedOut(database, emailHash) {
  const optOut = await queryRow(
    database,
    'select email_hash from shipping_notice_opt_outs where email_hash = $1',
    [emailHash],
  );
  return optOut !== null;
}
