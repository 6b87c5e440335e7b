import { createHmac, randomUUID } from 'node:crypto';
import isMatch from 'lodash/isMatch.js';
import orderBy from 'lodash/orderBy.js';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { buildErrorBody, parseRequest } from './refusals.js';
import { subscriptionSchema, trackingSchema } from './schemas.js';
import { ACCOUNT } from './tokens.js';

const WEBHOOK_TIMEOUT_MS = 10_000;
// One local time zone for every scan is enough to expose a client that ignores GMTTimestamp.
const SCAN_TIME_ZONE = 'America/New_York';

/** Keyed by our status or status detail. `location` names the parcel's end where the scan occurs. */
// prettier-ignore
const SCAN_TYPES = {
  ready: { code: 'GX', category: 'Pre-Shipment', location: 'origin', text: 'Shipping Label Created, USPS Awaiting Item' },
  accepted: { code: '03', category: 'Accepted', location: 'origin', text: 'USPS in possession of item' },
  in_transit: { code: '10', category: 'In Transit', location: 'destination', text: 'Arrived at USPS<SUP>&reg;</SUP> Regional Facility' },
  out_for_delivery: { code: 'OF', category: 'Out for Delivery', location: 'destination', text: 'Out for Delivery' },
  delivered: { code: '01', category: 'Delivered', location: 'destination', text: 'Delivered, In/At Mailbox' },
  exception: { code: '02', category: 'Delivery Attempt', location: 'destination', text: 'Notice Left (No Authorized Recipient Available)' },
  returned: { code: '09', category: 'Alert', location: 'destination', text: 'Return to Sender' },
  held_for_pickup: { code: '16', category: 'Available for Pickup', location: 'destination', text: 'Available for Pickup' },
};

const NO_STATUS_ERROR = { status: 404, code: '150002', message: 'No status is available yet.' };

export const scanSchema = z.object({
  tracking_number: z.string().transform((text) => text.replaceAll(' ', '')),
  status: z.enum(['in_transit', 'out_for_delivery', 'delivered', 'exception', 'ready']),
  // The empty value gives the control page's menu a blank choice.
  detail: z.enum(['', 'returned', 'held_for_pickup']).optional(),
  occurred_at: z.coerce.date().optional(),
  send_webhook: z.union([z.boolean(), z.stringbool()]).default(true),
});

function presentEvent({ type, occurredAt }, parcel) {
  const { code, text, location } = SCAN_TYPES[type];
  const localTime = DateTime.fromJSDate(occurredAt, { zone: SCAN_TIME_ZONE });
  return {
    eventCode: code,
    eventType: text,
    // USPS ends this local time in "Z" too.
    eventTimestamp: localTime.toFormat("yyyy-MM-dd'T'HH:mm:ss'Z'"),
    GMTTimestamp: occurredAt.toISOString(),
    GMTOffset: localTime.toFormat('ZZ'),
    eventCity: parcel.cities[location],
  };
}

/** `scans` are newest first. */
function presentDetail(trackingNumber, parcel, scans) {
  const { category, text } = SCAN_TYPES[scans[0].type];
  return {
    trackingNumber,
    status: text,
    statusCategory: category,
    deliveryDateExpectation: { expectedDeliveryDate: parcel.expectedDeliveryDate },
    trackingEvents: scans.map((scan) => presentEvent(scan, parcel)),
  };
}

/** Returns the listener's HTTP status, or null when it is unreachable. */
async function sendWebhook({ listenerUrl, detail, now }) {
  const timestamp = now.toISOString();
  const payload = JSON.stringify(detail);
  const signature = createHmac('sha256', ACCOUNT.USPS_WEBHOOK_SECRET)
    .update(timestamp + payload)
    .digest('base64');
  try {
    const response = await fetch(listenerUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-HMAC': signature },
      body: JSON.stringify({ subscriptionId: randomUUID(), timestamp, payload }),
      signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
    });
    await response.arrayBuffer();
    return response.status;
  } catch {
    return null;
  }
}

export function createTracking({ clock, state, apiUrl }) {
  state.parcels ??= new Map();

  /** A number that the stand-in did not issue, such as a seeded one, can be scanned too. */
  function getParcel(trackingNumber) {
    return state.parcels.get(trackingNumber) ?? { cities: {}, scans: [] };
  }

  function isMailed(trackingNumber) {
    return getParcel(trackingNumber).scans.some((scan) => scan.type !== 'ready');
  }

  function selectScanType({ tracking_number, status, detail }) {
    if (status === 'exception' && detail) return detail;
    return status === 'in_transit' && !isMailed(tracking_number) ? 'accepted' : status;
  }

  /** The current time, moved forward if needed so that successive scans stay ordered. */
  function getNextScanTime(trackingNumber) {
    const usedTimesMs = getParcel(trackingNumber).scans.map((scan) => scan.occurredAt.getTime());
    let timeMs = clock.now().getTime();
    while (usedTimesMs.includes(timeMs)) timeMs += 1;
    return new Date(timeMs);
  }

  /** The same status at the same time is the same scan, so a repeat sends a duplicate webhook. */
  function findOrInsertScan(input, occurredAt) {
    const { tracking_number, status } = input;
    const parcel = getParcel(tracking_number);
    const existingScan = parcel.scans.find((scan) => isMatch(scan, { status, occurredAt }));
    if (existingScan) return existingScan;
    const scan = { status, type: selectScanType(input), occurredAt };
    state.parcels.set(tracking_number, { ...parcel, scans: [...parcel.scans, scan] });
    return scan;
  }

  function lookUpNumber({ trackingNumber }) {
    const parcel = getParcel(trackingNumber);
    if (parcel.scans.length === 0) return { trackingNumber, ...buildErrorBody(NO_STATUS_ERROR) };
    const scans = orderBy(parcel.scans.toReversed(), 'occurredAt', 'desc');
    return presentDetail(trackingNumber, parcel, scans);
  }

  return {
    isMailed,

    registerParcel(trackingNumber, { fromAddress, toAddress, commitment }) {
      state.parcels.set(trackingNumber, {
        cities: {
          origin: fromAddress.city.toUpperCase(),
          destination: toAddress.city.toUpperCase(),
        },
        expectedDeliveryDate: commitment?.expectedDeliveryDate,
        scans: [],
      });
    },

    lookUpNumbers(body) {
      const items = parseRequest(trackingSchema, body).map(lookUpNumber);
      if (!items.some((item) => item.error)) return { status: 200, items };
      return {
        status: 207,
        items: items.map((item) => ({ ...item, statusCode: item.error ? '404' : '200' })),
      };
    },

    /** Only validates: webhooks always go to `apiUrl`, whether or not the server has subscribed. */
    createSubscription(body) {
      const { listenerURL, filterProperties } = parseRequest(subscriptionSchema, body);
      return { subscriptionId: randomUUID(), status: 'ENABLED', listenerURL, filterProperties };
    },

    /** @param {z.output<typeof scanSchema>} input */
    async recordScan(input) {
      const { tracking_number: trackingNumber } = input;
      const scan = findOrInsertScan(input, input.occurred_at ?? getNextScanTime(trackingNumber));
      if (!input.send_webhook) return { webhook_status: null };

      const detail = presentDetail(trackingNumber, getParcel(trackingNumber), [scan]);
      const listenerUrl = `${apiUrl}/v1/webhooks/usps`;
      return { webhook_status: await sendWebhook({ listenerUrl, detail, now: clock.now() }) };
    },
  };
}
