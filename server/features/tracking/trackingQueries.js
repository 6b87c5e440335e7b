import { queryRow, queryRows } from '../../db/queries.js';

export function findTrackedLabel(database, labelId) {
  return queryRow(database, 'select tracking_number, status from labels where id = $1', [labelId]);
}

/** Serializes updates and refund steps on one label. Returns null for an unknown number. */
export function lockLabelByTrackingNumber(transaction, trackingNumber) {
  return queryRow(
    transaction,
    'select * from labels where tracking_number = $1 for no key update',
    [trackingNumber],
  );
}

export function findRecipient(database, shipmentId) {
  return queryRow(
    database,
    `select name, company, city, region, country
     from shipments join addresses on addresses.id = shipments.to_id
     where shipments.id = $1`,
    [shipmentId],
  );
}

/** Stores the gateway's `events` and returns the ids of those that were not stored before. */
export async function insertEvents(database, { labelId, events }) {
  const rows = await queryRows(
    database,
    `insert into tracking_events
       (label_id, code, description, city, status, status_detail, is_pre_shipment, occurred_at)
     select $1, event.* from json_to_recordset($2) as event(
       code text, description text, city text, status text, "statusDetail" text,
       "isPreShipment" boolean, "occurredAt" timestamptz)
     on conflict (label_id, code, occurred_at) do nothing returning id`,
    [labelId, JSON.stringify(events)],
  );
  return rows.map((row) => row.id);
}

export function listEvents(database, labelId) {
  return queryRows(
    database,
    'select * from tracking_events where label_id = $1 order by occurred_at desc',
    [labelId],
  );
}

export async function updateLabelTracking(database, label) {
  await database.query(
    `update labels
     set status = $2, status_detail = $3, last_event_at = $4, expected_delivery_date = $5
     where id = $1`,
    [
      label.id,
      label.status,
      label.status_detail,
      label.last_event_at,
      label.expected_delivery_date,
    ],
  );
}
