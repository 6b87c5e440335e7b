import { createHash, randomBytes, randomInt } from 'node:crypto';
import { computeImpbCheckDigit, computeS10CheckDigit } from '@parcelwren/rules/trackingNumbers';
import { readDomesticOrder, readInternationalOrder } from './labelOrders.js';
import { presentLabel } from './labelResponses.js';
import { MAIL_CLASSES } from './mailClasses.js';
import { parseRequest, refuseIf } from './refusals.js';
import { idempotencyKeySchema } from './schemas.js';
import { ACCOUNT } from './tokens.js';
import { getEndOfMailingDate, isMailingDateAllowed } from './zipCodes.js';

const MAX_DAYS_AHEAD = 7;

function generateDigits(digitCount) {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

function generateTrackingNumber(mailClass) {
  const { trackingPrefix, serviceTypeCode } = MAIL_CLASSES[mailClass];
  if (trackingPrefix) {
    const serial = generateDigits(8);
    return `${trackingPrefix}${serial}${computeS10CheckDigit(serial)}US`;
  }
  const digits = `92${serviceTypeCode}${ACCOUNT.USPS_MID}${generateDigits(7)}`;
  return `${digits}${computeImpbCheckDigit(digits)}`;
}

/** The ledger of labels. It stores no PDF: a replayed request renders the same one again. */
export function createLabels({ clock, state, tracking }) {
  state.labels ??= new Map();
  state.trackingNumbersByKey ??= new Map();

  function findLabelByKey(idempotencyKey) {
    const key = parseRequest(idempotencyKeySchema, idempotencyKey);
    return state.labels.get(state.trackingNumbersByKey.get(key));
  }

  function generateUnusedTrackingNumber(mailClass) {
    let trackingNumber;
    do {
      trackingNumber = generateTrackingNumber(mailClass);
    } while (state.labels.has(trackingNumber));
    return trackingNumber;
  }

  function insertLabel({ order, idempotencyKey, bodyHash }) {
    const { origin, imageInfo, isInternational = false } = order;
    const { mailClass, mailingDate } = order.packageDescription;
    const isDateAllowed = isMailingDateAllowed({
      mailingDate,
      origin,
      now: clock.now(),
      maxDaysAhead: MAX_DAYS_AHEAD,
    });
    refuseIf(!isDateAllowed, '160001', 'mailingDate is in the past or more than 7 days ahead');

    const trackingNumber = generateUnusedTrackingNumber(mailClass);
    const isLabelBroker = imageInfo.imageType === 'LABEL_BROKER';
    const label = {
      trackingNumber,
      isInternational,
      bodyHash,
      status: 'ACTIVE',
      manifestedAt: getEndOfMailingDate(mailingDate, origin),
      labelBrokerId: isLabelBroker ? randomBytes(4).toString('hex').toUpperCase() : null,
    };
    state.labels.set(trackingNumber, label);
    state.trackingNumbersByKey.set(idempotencyKey, trackingNumber);
    tracking.registerParcel(trackingNumber, order);
    return label;
  }

  return {
    createLabel({ body, idempotencyKey, isInternational }) {
      const order = isInternational ? readInternationalOrder(body) : readDomesticOrder(body);
      const bodyHash = createHash('sha256').update(JSON.stringify(body)).digest('base64');
      const label =
        findLabelByKey(idempotencyKey) ?? insertLabel({ order, idempotencyKey, bodyHash });
      refuseIf(label.bodyHash !== bodyHash, '400', 'X-Idempotency-Key was used with another body');
      return presentLabel(label, order);
    },

    cancelLabel({ trackingNumber, idempotencyKey, isInternational }) {
      const label = trackingNumber
        ? state.labels.get(trackingNumber)
        : findLabelByKey(idempotencyKey);
      refuseIf(label?.isInternational !== isInternational, '160185', 'Order not found');
      refuseIf(label.status === 'CANCELED', '160186', 'Order already canceled');
      refuseIf(label.status === 'DISPUTED', '160377', 'A refund has already been requested');
      refuseIf(tracking.isMailed(label.trackingNumber), '160301', 'Not eligible for a refund');

      const isManifested = clock.now() > label.manifestedAt;
      label.status = isManifested ? 'DISPUTED' : 'CANCELED';
      return {
        trackingNumber: label.trackingNumber,
        status: label.status,
        ...(isManifested && { disputeId: generateDigits(8) }),
      };
    },

    getLedger() {
      return [...state.labels.values()].map(({ trackingNumber, status }) => ({
        tracking_number: trackingNumber,
        cancelled: status === 'CANCELED',
      }));
    },
  };
}
