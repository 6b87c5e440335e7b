import { randomUUID } from 'node:crypto';
import { findServiceExclusion, listCandidateServices } from '@parcelwren/rules/services';
import { RATE_LIFETIME_MINUTES, shipmentSchema } from '@parcelwren/rules/shipment';
import { addMinutes } from '@parcelwren/rules/time';
import { parseInput } from './errors.js';

/** Each service costs $8 more than the one before, and is a day quicker. */
function buildRate(shipment, service, index) {
  const cents = 800 * (index + 1);
  return {
    id: randomUUID(),
    shipment_id: shipment.id,
    service,
    pricing: 'weight',
    amount_cents: cents,
    list_amount_cents: cents,
    base_cents: cents,
    retail_amount_cents: cents + 200,
    discount_cents: 0,
    fees: [],
    extras: [],
    billed_weight_oz: shipment.weight_oz,
    est_days: Math.max(3 - index, 1),
    est_delivery_date: null,
    expires_at: addMinutes(new Date(), RATE_LIFETIME_MINUTES).toISOString(),
  };
}

export function createFakeShipmentCalls({ getAccount }) {
  return {
    quoteShipment(input) {
      const today = new Date().toISOString().slice(0, 10);
      const shipment = { ...parseInput(shipmentSchema, input), id: randomUUID(), ship_date: today };
      shipment.to.id = randomUUID();
      const services = listCandidateServices(shipment).filter(
        (service) => !findServiceExclusion(service, shipment),
      );
      const quote = {
        shipment,
        rates: services.map((service, index) => buildRate(shipment, service, index)),
        unavailable_services: [],
        ship_dates: [today],
        flat_rate_offer: null,
        plus_saving_cents: 0,
      };
      getAccount().quotes.push(quote);
      return quote;
    },

    suggestCustomsItems: () => ({ items: [] }),
    listPackages: () => ({ packages: getAccount().packages }),
  };
}
