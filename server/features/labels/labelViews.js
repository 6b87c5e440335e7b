import { getRefundDeadline, hasDocument } from '@parcelwren/rules/labelStatus';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import { listRefunds } from '../purchases/refundQueries.js';
import { presentRate } from '../shipments/rates.js';
import { findShipments } from '../shipments/shipmentQueries.js';
import { findLabelRates, findLabelRows, listLabelEvents } from './labelQueries.js';

const PUBLIC_COLUMNS = [
  'id',
  'shipment_id',
  'rate_id',
  'tracking_number',
  'cost_cents',
  'discount_cents',
  'status',
  'status_detail',
  'tags',
  'archived',
  'created_at',
  'last_event_at',
  'expected_delivery_date',
];

/** @param {object} row A row from `findLabelRows`. */
export function isDocumentAvailable(row) {
  return hasDocument(row) && row.has_stored_pdf;
}

function presentLabel({ clock, settings }, row, { shipment, rate, refund = null, events = [] }) {
  const refundDeadline = getRefundDeadline(row, settings.REFUND_WINDOW_DAYS);
  return {
    ...pick(row, PUBLIC_COLUMNS),
    pdf_url: isDocumentAvailable(row) ? `${settings.PUBLIC_URL}/v1/labels/${row.id}/pdf` : null,
    // The Post Office prints the label from this id, so it is withdrawn with the PDF.
    label_broker_id: isDocumentAvailable(row) ? row.label_broker_id : null,
    refundable_until: refundDeadline && refundDeadline >= clock.now() ? refundDeadline : null,
    refund,
    service: rate.service,
    shipment,
    rate: presentRate(rate),
    events,
  };
}

/** Returns the API's `label` objects in the order of `labelIds`, without checking their owner. */
export async function findLabels(context, labelIds) {
  if (labelIds.length === 0) return [];
  const { pool } = context;
  const rows = await findLabelRows(pool, labelIds);
  const shipmentIds = rows.map((row) => row.shipment_id);
  const rateIds = rows.map((row) => row.rate_id);
  const [shipments, rates, refunds, events] = await Promise.all([
    findShipments(pool, shipmentIds),
    findLabelRates(pool, rateIds),
    listRefunds(pool, labelIds),
    listLabelEvents(pool, labelIds),
  ]);

  const rowsById = keyBy(rows, 'id');
  const shipmentsById = keyBy(shipments, 'id');
  const ratesById = keyBy(rates, 'id');
  const refundsByLabelId = keyBy(refunds, 'label_id');
  const eventsByLabelId = groupBy(events, 'label_id');
  // An account deletion can remove a label's shipment and rate between the queries above.
  const isComplete = (row) => row && shipmentsById[row.shipment_id] && ratesById[row.rate_id];
  return labelIds
    .map((labelId) => rowsById[labelId])
    .filter(isComplete)
    .map((row) =>
      presentLabel(context, row, {
        shipment: shipmentsById[row.shipment_id],
        rate: ratesById[row.rate_id],
        refund: refundsByLabelId[row.id],
        events: eventsByLabelId[row.id],
      }),
    );
}
