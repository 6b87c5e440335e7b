import { supportsQrCode } from '@parcelwren/rules/purchases';
import keyBy from 'lodash/keyBy.js';
import { NotFoundError, ValidationError } from '../../http/errors.js';
import { findRates } from '../shipments/rateQueries.js';
import { findShipments } from '../shipments/shipmentQueries.js';

/**
 * @typedef {object} Selection One label that the user asks to buy.
 * @property {object} rate The `rates` row.
 * @property {object} shipment
 */

export function listShipmentAndOrderIds(selections) {
  return {
    shipmentIds: selections.map(({ shipment }) => shipment.id),
    orderIds: selections.map(({ shipment }) => shipment.order_id).filter(Boolean),
  };
}

function hasDuplicates(values) {
  return new Set(values).size < values.length;
}

function validateSelections(selections, labelFormat) {
  const { shipmentIds, orderIds } = listShipmentAndOrderIds(selections);
  if (hasDuplicates(shipmentIds) || hasDuplicates(orderIds)) {
    throw new ValidationError({ rate_ids: 'Choose only one rate for each package or order.' });
  }
  if (labelFormat === 'qr' && !selections.every(({ shipment }) => supportsQrCode(shipment))) {
    throw new ValidationError({
      label_format: 'Packages with a customs form or hazardous materials need a printed label.',
    });
  }
}

/** @returns {Promise<Selection[]>} In the order of `rateIds`. */
export async function loadSelections(database, { userId, rateIds, labelFormat }) {
  const ratesById = keyBy(await findRates(database, { userId, rateIds }), 'id');
  if (!rateIds.every((rateId) => Object.hasOwn(ratesById, rateId))) {
    throw new NotFoundError('We couldn’t find that rate. Get rates again.');
  }
  const rates = rateIds.map((rateId) => ratesById[rateId]);
  const shipmentIds = rates.map((rate) => rate.shipment_id);
  const shipmentsById = keyBy(await findShipments(database, shipmentIds), 'id');
  const selections = rates.map((rate) => ({ rate, shipment: shipmentsById[rate.shipment_id] }));
  validateSelections(selections, labelFormat);
  return selections;
}
