import isPlainObject from 'lodash/isPlainObject.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import {
  buildDomesticAddress,
  buildFromAddress,
  buildInternationalAddress,
  buildSenderAddress,
} from './addressFields.js';
import { buildCustomsForm } from './customsForm.js';
import { assertResponseField } from './errors.js';
import { requiresSignatureMethod, selectExtraServices } from './extraServices.js';
import { buildMeasurements, convertToCents, convertToDollars } from './units.js';

// With "application/json" USPS still responds with multipart.
const LABEL_MEDIA_TYPE = 'application/vnd.usps.labels+json';

const IMAGE_INFO_BY_FORMAT = {
  pdf: { imageType: 'PDF', labelType: '4X6LABEL' },
  qr: { imageType: 'LABEL_BROKER', labelType: '4X6LABEL', includeLabelBrokerPDF: true },
};
const NON_DELIVERY_OPTIONS = { return: 'RETURN', abandon: 'ABANDON' };

function buildPackageOptions({ insurance_cents, customs, hazmat_category, international }) {
  return {
    ...(insurance_cents > 0 && { packageValue: convertToDollars(insurance_cents) }),
    ...(customs && { nonDeliveryOption: NON_DELIVERY_OPTIONS[customs.non_delivery] }),
    ...(hazmat_category && !international && { contentType: 'HAZMAT' }),
  };
}

function buildPackageDescription({ shipment, rate, shipDate }) {
  return {
    ...rate.carrier_rate,
    ...buildMeasurements(shipment),
    mailingDate: shipDate,
    extraServices: Object.values(selectExtraServices(rate.service, shipment)),
    packageOptions: buildPackageOptions(shipment),
  };
}

function buildDomesticFields({ shipment, rate, shipDate, labelFormat }) {
  return {
    toAddress: buildDomesticAddress(shipment.to),
    imageInfo: { ...IMAGE_INFO_BY_FORMAT[labelFormat], receiptOption: 'NONE' },
    packageDescription: {
      ...buildPackageDescription({ shipment, rate, shipDate }),
      shipperVisibilityMethod: 'SENDER_INFORMATION',
      // False also allows an electronic signature.
      ...(requiresSignatureMethod(rate.service, shipment) && { physicalSignatureRequired: false }),
    },
  };
}

function buildInternationalFields({ shipment, rate, shipDate }) {
  return {
    toAddress: buildInternationalAddress(shipment.to),
    imageInfo: IMAGE_INFO_BY_FORMAT.pdf,
    packageDescription: buildPackageDescription({ shipment, rate, shipDate }),
  };
}

export function buildLabelRequest({ user, operatorEmail, ...label }) {
  const { shipment } = label;
  const { from, customs, international } = shipment;
  return {
    international,
    body: {
      ...(international ? buildInternationalFields(label) : buildDomesticFields(label)),
      fromAddress: buildFromAddress(shipment),
      senderAddress: buildSenderAddress({ from, user, operatorEmail }),
      ...(customs && { customsForm: buildCustomsForm(shipment) }),
    },
  };
}

export function getLabelPath(international) {
  return international ? '/international-labels/v3/international-label' : '/labels/v3/label';
}

/** USPS replays a purchase only for an identical body, and jsonb does not keep key order. */
function stringifyWithSortedKeys(body) {
  return JSON.stringify(body, (key, value) =>
    isPlainObject(value)
      ? Object.fromEntries(sortBy(Object.entries(value), ([name]) => name))
      : value,
  );
}

export function buildLabelCall({ request, idempotencyKey }) {
  return {
    method: 'post',
    url: getLabelPath(request.international),
    needsPaymentToken: true,
    headers: {
      Accept: LABEL_MEDIA_TYPE,
      'Content-Type': 'application/json',
      'X-Idempotency-Key': idempotencyKey,
    },
    data: stringifyWithSortedKeys(request.body),
  };
}

export function parseLabel(body) {
  const trackingNumber = body?.trackingNumber ?? body?.internationalTrackingNumber;
  assertResponseField(trackingNumber, 'trackingNumber');
  assertResponseField(body.labelImage, 'labelImage');
  assertResponseField(Number.isFinite(body.postage), 'postage');
  const charges = [{ price: body.postage }, ...(body.fees ?? []), ...(body.extraServices ?? [])];
  return {
    trackingNumber,
    pdf: Buffer.from(body.labelImage, 'base64'),
    qrPng: body.labelBrokerQR ? Buffer.from(body.labelBrokerQR, 'base64') : null,
    labelBrokerId: body.labelBrokerID || null,
    amountCents: sumBy(charges, ({ price }) => convertToCents(price ?? 0)),
  };
}
