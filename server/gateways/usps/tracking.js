import { normalizeWhitespace } from '@parcelwren/rules/text';
import unescape from 'lodash/unescape.js';
import { DateTime } from 'luxon';
import { assertResponseField, findErrorReason } from './errors.js';
import { classifyEvent } from './trackingCodes.js';

export const MAX_TRACKING_BATCH_SIZE = 35;

export function buildTrackingCall(trackingNumbers) {
  return {
    method: 'post',
    url: '/tracking/v3r2/tracking',
    data: trackingNumbers.map((trackingNumber) => ({ trackingNumber })),
  };
}

function stripHtml(html) {
  const text = html
    .replace(/<br\s*\/?>|&nbsp;/gi, ' ')
    .replace(/<[^>]*>|&(reg|trade|#153|#174|#8482);/g, '');
  return normalizeWhitespace(unescape(text));
}

/** `eventTimestamp` is local time even when it ends in "Z". Without `GMTOffset` it is read as UTC. */
function parseEventTime({ GMTTimestamp, eventTimestamp, GMTOffset }) {
  if (GMTTimestamp) return DateTime.fromISO(GMTTimestamp, { zone: 'UTC' });
  const localTime = (eventTimestamp ?? '').replace(/Z$/, '');
  return DateTime.fromISO(localTime, { zone: `UTC${GMTOffset ?? ''}` });
}

/** Returns null for an event without a readable time, which cannot be ordered. */
function parseEvent(event, statusCategory) {
  const time = parseEventTime(event);
  if (!time.isValid) return null;
  return {
    code: event.eventCode ?? '',
    description: stripHtml(event.eventType ?? ''),
    city: stripHtml(event.eventCity ?? '') || null,
    ...classifyEvent({ eventCode: event.eventCode, statusCategory }),
    occurredAt: time.toJSDate(),
  };
}

export function parseTrackingDetail(detail) {
  // Events are listed newest first, and `statusCategory` describes only the newest.
  const events = (detail.trackingEvents ?? []).map((event, index) =>
    parseEvent(event, index === 0 ? detail.statusCategory : null),
  );
  return {
    trackingNumber: detail.trackingNumber,
    expectedDeliveryDate: detail.deliveryDateExpectation?.expectedDeliveryDate || null,
    events: events.filter(Boolean),
  };
}

export function parseTracking(body) {
  assertResponseField(Array.isArray(body), 'array of tracking details');
  return body
    .filter((item) => !item.error || findErrorReason(item) === 'no_tracking_status')
    .map(parseTrackingDetail);
}

/** USPS may fail the whole call when no number has a status. Any other error is thrown again. */
export function parseTrackingError(error, trackingNumbers) {
  if (error.code !== 'no_tracking_status') throw error;
  return trackingNumbers.map((trackingNumber) => parseTrackingDetail({ trackingNumber }));
}
