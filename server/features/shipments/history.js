import { recordPastRecipient } from '../addresses/pastRecipientQueries.js';
import { recordCustomsHistory } from './customsQueries.js';
import { markShipmentPurchased } from './shipmentQueries.js';

/** Feeds recipient and customs suggestions. Runs in the transaction that releases the label. */
export async function recordShipmentPurchased(transaction, { shipmentId, now }) {
  const shipment = await markShipmentPurchased(transaction, shipmentId);
  await recordPastRecipient(transaction, { addressId: shipment.to_id, now });
  await recordCustomsHistory(transaction, shipmentId);
}
