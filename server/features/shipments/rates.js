import { randomUUID } from 'node:crypto';
import { fitsFlatRate, isFlatRate, normalizePackage } from '@parcelwren/rules/packages';
import { computeSubscriberPrice } from '@parcelwren/rules/plans';
import { findServiceExclusion, listCandidateServices } from '@parcelwren/rules/services';
import { RATE_LIFETIME_MINUTES } from '@parcelwren/rules/shipment';
import { addMinutes } from '@parcelwren/rules/time';
import minBy from 'lodash/minBy.js';
import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';

export function generateRateId() {
  return `rate_${randomUUID().replaceAll('-', '')}`;
}

/** Converts a `rates` row to the API's `rate`. */
export function presentRate(rate) {
  return {
    ...omit(rate, 'carrier_rate'),
    discount_cents: rate.list_amount_cents - rate.amount_cents,
  };
}

/**
 * Keeps the cheapest carrier rate of each service that accepts the shipment, which is how cubic
 * pricing applies by itself, and explains each service that is left out.
 */
export function selectCarrierRates(shipment, carrierRates) {
  const availableRates = [];
  const unavailableServices = [];
  for (const service of listCandidateServices(shipment)) {
    const cheapestRate = minBy(
      carrierRates.filter(
        (rate) => rate.service === service && rate.package_type === shipment.package_type,
      ),
      'list_amount_cents',
    );
    const reason = findServiceExclusion(service, shipment);
    if (cheapestRate && !reason) {
      availableRates.push(cheapestRate);
    } else {
      unavailableServices.push({
        service,
        reason: reason ?? 'USPS doesn’t offer it for this package and destination.',
      });
    }
  }
  return { availableRates, unavailableServices };
}

/** Builds `rates` rows at this user's prices, cheapest first. */
export function buildRates({ shipmentId, carrierRates, discountTerms, now }) {
  const rates = carrierRates.map((carrierRate) => ({
    ...omit(carrierRate, 'package_type'),
    id: generateRateId(),
    shipment_id: shipmentId,
    amount_cents: computeSubscriberPrice(carrierRate, discountTerms),
    expires_at: addMinutes(now, RATE_LIFETIME_MINUTES),
  }));
  return sortBy(rates, 'amount_cents');
}

/** Returns the flat-rate packaging that the parcel fits and that beats `cheapestRate`, or null. */
export function findFlatRateOffer({ shipment, carrierRates, cheapestRate, discountTerms }) {
  if (isFlatRate(shipment.package_type) || shipment.hazmat_category || !cheapestRate) return null;
  const fittingRates = carrierRates.filter(
    ({ service, package_type }) =>
      isFlatRate(package_type) &&
      fitsFlatRate(shipment, package_type) &&
      !findServiceExclusion(service, normalizePackage({ ...shipment, package_type })),
  );
  const rate = minBy(fittingRates, 'list_amount_cents');
  if (!rate) return null;
  const amountCents = computeSubscriberPrice(rate, discountTerms);
  if (amountCents >= cheapestRate.amount_cents) return null;
  return {
    package_type: rate.package_type,
    service: rate.service,
    amount_cents: amountCents,
    saving_cents: cheapestRate.amount_cents - amountCents,
  };
}
