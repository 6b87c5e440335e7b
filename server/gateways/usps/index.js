import { buildAddressCall, parseAddressCheck, parseAddressError } from './addressCheck.js';
import { createUspsClient } from './client.js';
import {
  buildCancellationCall,
  parseCancellation,
  parseCancellationError,
} from './labelCancellation.js';
import { buildLabelCall, buildLabelRequest, parseLabel } from './labelPurchase.js';
import { buildRatesCall, buildRatesRequest, parseRates, parseRatesError } from './rates.js';
import {
  buildTrackingCall,
  MAX_TRACKING_BATCH_SIZE,
  parseTracking,
  parseTrackingError,
} from './tracking.js';
import { buildSubscriptionCall, parseTrackingWebhook } from './trackingWebhook.js';

/**
 * @typedef {object} CarrierRate
 * @property {string} service A key of SERVICES in rules/services.js.
 * @property {string} package_type
 * @property {'weight' | 'dimensional' | 'cubic' | 'oversized' | 'flat_rate'} pricing
 * @property {number} base_cents
 * @property {{code: string, name: string, amount_cents: number}[]} fees
 * @property {{code: 'insurance' | 'signature' | 'hazmat', amount_cents: number}[]} extras
 * @property {number} list_amount_cents The sum of base, fees and extras.
 * @property {number | null} retail_amount_cents
 * @property {number} billed_weight_oz
 * @property {number | null} est_days
 * @property {string | null} est_delivery_date
 * @property {object} carrier_rate Opaque; `buildLabelRequest` needs it.
 *
 * @typedef {object} TrackingEvent
 * @property {string} code
 * @property {string} description
 * @property {string | null} city
 * @property {'in_transit' | 'out_for_delivery' | 'delivered' | 'exception' | null} status
 * @property {'returned' | 'held_for_pickup' | null} statusDetail
 * @property {boolean} isPreShipment
 * @property {Date} occurredAt
 *
 * @typedef {object} Tracking
 * @property {string} trackingNumber
 * @property {string | null} expectedDeliveryDate
 * @property {TrackingEvent[]} events Newest first.
 */

/** The USPS REST v3 client. Every failed call throws a GatewayError. */
export function createUspsGateway({ settings, clock }) {
  const sendCall = createUspsClient({ settings, clock });

  return {
    /**
     * @returns {Promise<{location: object | null, outcome: 'deliverable' | 'unit_missing' |
     *   'unit_unknown' | 'ambiguous' | 'not_found'}>} `location` is USPS's spelling of the address.
     */
    checkAddress(address) {
      return sendCall(buildAddressCall(address)).then(parseAddressCheck, parseAddressError);
    },

    buildRatesRequest,

    /**
     * @returns {Promise<CarrierRate[]>} For the sender's own packaging and each flat-rate one.
     * @throws With code `unknown_origin` or `unknown_destination` for an unknown ZIP Code.
     */
    fetchRates(request) {
      return sendCall(buildRatesCall(request)).then(
        (body) => parseRates(body, request),
        parseRatesError,
      );
    },

    /** Returns opaque JSON, to be stored before `purchaseLabel` and reused for every retry. */
    buildLabelRequest({ shipment, rate, shipDate, labelFormat, user }) {
      const operatorEmail = settings.MAIL_FROM;
      return buildLabelRequest({ shipment, rate, shipDate, labelFormat, user, operatorEmail });
    },

    /**
     * The same `request` and `idempotencyKey` (a UUID) return the same label, charged once.
     *
     * @returns {Promise<{trackingNumber: string, pdf: Buffer, qrPng: Buffer | null,
     *   labelBrokerId: string | null, amountCents: number}>}
     */
    purchaseLabel({ request, idempotencyKey }) {
      return sendCall(buildLabelCall({ request, idempotencyKey })).then(parseLabel);
    },

    /**
     * Cancels by `trackingNumber` or, without one, by the purchase's `idempotencyKey`. Repeatable.
     *
     * @returns {Promise<{outcome: 'cancelled' | 'disputed' | 'denied' | 'not_found'}>}
     */
    cancelLabel({ international, trackingNumber, idempotencyKey }) {
      const call = buildCancellationCall({ international, trackingNumber, idempotencyKey });
      return sendCall(call).then(parseCancellation, parseCancellationError);
    },

    maxTrackingBatchSize: MAX_TRACKING_BATCH_SIZE,

    /** @returns {Promise<Tracking[]>} Omits each number that USPS could not look up. */
    fetchTracking(trackingNumbers) {
      return sendCall(buildTrackingCall(trackingNumbers)).then(parseTracking, (error) =>
        parseTrackingError(error, trackingNumbers),
      );
    },

    async subscribeToTracking({ trackingNumber, listenerUrl }) {
      await sendCall(buildSubscriptionCall({ trackingNumber, listenerUrl }, settings));
    },

    /** @returns {Tracking | null} Null for an invalid signature. */
    parseTrackingWebhook({ body, signature }) {
      return parseTrackingWebhook({ body, signature }, settings);
    },
  };
}
