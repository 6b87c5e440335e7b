import { normalizeWhitespace } from '@parcelwren/rules/text';
import uniq from 'lodash/uniq.js';
import { z } from 'zod';

/**
 * @typedef {object} MarketplaceOrder
 * @property {string} external_order_id
 * @property {string} buyer_username
 * @property {object | null} address Null when there is none, or eBay withholds it for its age.
 * @property {object[]} items The lines still to ship, or every line once all are shipped.
 * @property {string | null} requested_service The USPS service that the buyer chose.
 * @property {boolean} ships_via_hub
 * @property {boolean} is_fulfilled
 * @property {boolean} is_shippable Paid, not cancelled, and to be mailed.
 * @property {Date} ordered_at
 * @property {Date} modified_at
 * @property {Date | null} ship_by_at
 */

const ORDERS_PATH = '/sell/fulfillment/v1/order';
export const PAGE_SIZE = 200;
export const MAX_ORDER_IDS_PER_REQUEST = 50;
const PAID_STATUSES = ['PAID', 'PARTIALLY_REFUNDED'];

// eBay has several codes for each service, such as USPSPriorityFlatRateBox. The first match wins.
const SERVICE_PATTERNS = [
  [/^USPS.*Express.*International/, 'priority_express_international'],
  [/^USPSPriority.*International/, 'priority_international'],
  [/^USPSFirstClass.*International/, 'first_class_international'],
  [/^USPS.*Express/, 'priority_express'],
  [/^USPSPriority/, 'priority'],
  [/^USPSMedia/, 'media_mail'],
  [/^USPS(Ground|Parcel|FirstClass)/, 'ground_advantage'],
];

const text = z
  .string()
  .catch('')
  .transform((value) => normalizeWhitespace(value).toWellFormed());
const instant = z.iso.datetime({ offset: true }).transform((value) => new Date(value));
const amountSchema = z.object({ value: text, currency: text }).nullish();

const lineItemSchema = z.object({
  lineItemId: z.string(),
  legacyItemId: text,
  legacyVariationId: text,
  title: text,
  sku: text,
  quantity: z.int().positive(),
  lineItemCost: amountSchema,
  discountedLineItemCost: amountSchema,
  lineItemFulfillmentStatus: text,
  variationAspects: z.array(z.object({ value: text })).catch([]),
  lineItemFulfillmentInstructions: z.object({ shipByDate: instant }).nullable().catch(null),
});

const contactSchema = z.object({
  fullName: text,
  companyName: text,
  email: text,
  primaryPhone: z.object({ phoneNumber: text }).nullish(),
  contactAddress: z
    .object({
      addressLine1: text,
      addressLine2: text,
      city: text,
      stateOrProvince: text,
      postalCode: text,
      countryCode: text,
    })
    .nullish(),
});

const instructionSchema = z.object({
  fulfillmentInstructionsType: text,
  ebaySupportedFulfillment: z.boolean().catch(false),
  shippingStep: z
    .object({ shipTo: contactSchema.nullish(), shipToReferenceId: text, shippingServiceCode: text })
    .nullish(),
});

const orderSchema = z.object({
  orderId: z.string(),
  creationDate: instant,
  lastModifiedDate: instant,
  orderFulfillmentStatus: text,
  orderPaymentStatus: text,
  cancelStatus: z.object({ cancelState: text }),
  buyer: z.object({ username: text }).nullish(),
  lineItems: z.array(lineItemSchema).min(1),
  fulfillmentStartInstructions: z.array(instructionSchema).default([]),
});

/** Without `modifiedSince`, asks for open orders. With it, for every order changed since then. */
export function buildOrderPageRequest({ modifiedSince, offset }) {
  const filter = modifiedSince
    ? `lastmodifieddate:[${modifiedSince.toISOString()}..]`
    : 'orderfulfillmentstatus:{NOT_STARTED|IN_PROGRESS}';
  // URLSearchParams percent-encodes the brackets, as eBay requires.
  return { url: ORDERS_PATH, params: new URLSearchParams({ filter, limit: PAGE_SIZE, offset }) };
}

export function buildOrdersByIdRequest(externalOrderIds) {
  return { url: ORDERS_PATH, params: new URLSearchParams({ orderIds: externalOrderIds.join() }) };
}

/** A line's cost covers its whole quantity. Customs forms take US dollars only. */
function parseUnitValueCents({ lineItemCost, discountedLineItemCost, quantity }) {
  const cost = discountedLineItemCost ?? lineItemCost;
  const match = cost?.currency === 'USD' && cost.value.match(/^(\d+)(?:\.(\d+))?$/);
  if (!match) return null;
  const [, dollars, fraction = ''] = match;
  const totalCents = Number(dollars) * 100 + Number(fraction.padEnd(2, '0').slice(0, 2));
  return Math.round(totalCents / quantity);
}

function parseItem(line) {
  return {
    line_item_id: line.lineItemId,
    listing_id: [line.legacyItemId || line.title, line.legacyVariationId].filter(Boolean).join(':'),
    title: line.title,
    variation: line.variationAspects.map((aspect) => aspect.value).join(', '),
    sku: line.sku,
    quantity: line.quantity,
    value_cents: parseUnitValueCents(line),
  };
}

// A hub's reference must be directly above the street, which is where a label prints the company.
function parseAddressee({ shipTo: { fullName, companyName }, shipToReferenceId }) {
  if (!shipToReferenceId) return { name: fullName, company: companyName };
  return {
    name: uniq([fullName, companyName].filter(Boolean)).join(', '),
    company: `Reference #${shipToReferenceId}`,
  };
}

function parseAddress(shippingStep) {
  const location = shippingStep?.shipTo?.contactAddress;
  if (!location?.addressLine1) return null;
  return {
    ...parseAddressee(shippingStep),
    street1: location.addressLine1,
    street2: location.addressLine2,
    city: location.city,
    region: location.stateOrProvince,
    postal_code: location.postalCode,
    country: location.countryCode,
    phone: shippingStep.shipTo.primaryPhone?.phoneNumber ?? '',
    email: shippingStep.shipTo.email,
  };
}

/** @returns {MarketplaceOrder} */
function convertOrder(order) {
  const instruction = order.fulfillmentStartInstructions.find(
    (candidate) => candidate.fulfillmentInstructionsType === 'SHIP_TO',
  );
  const openLines = order.lineItems.filter(
    (line) => line.lineItemFulfillmentStatus !== 'FULFILLED',
  );
  const lines = openLines.length > 0 ? openLines : order.lineItems;
  const shipByDates = lines.flatMap(
    (line) => line.lineItemFulfillmentInstructions?.shipByDate ?? [],
  );
  const serviceCode = instruction?.shippingStep?.shippingServiceCode ?? '';
  return {
    external_order_id: order.orderId,
    buyer_username: order.buyer?.username ?? '',
    address: parseAddress(instruction?.shippingStep),
    items: lines.map(parseItem),
    requested_service: SERVICE_PATTERNS.find(([pattern]) => pattern.test(serviceCode))?.[1] ?? null,
    ships_via_hub: instruction?.ebaySupportedFulfillment ?? false,
    is_fulfilled: order.orderFulfillmentStatus === 'FULFILLED',
    is_shippable:
      instruction !== undefined &&
      PAID_STATUSES.includes(order.orderPaymentStatus) &&
      order.cancelStatus.cancelState === 'NONE_REQUESTED',
    ordered_at: order.creationDate,
    modified_at: order.lastModifiedDate,
    ship_by_at: shipByDates.length > 0 ? new Date(Math.min(...shipByDates)) : null,
  };
}

/** An unreadable order is counted and left out, so that it does not fail its page. */
export const orderPageSchema = z
  .object({
    total: z.number(),
    next: z.string().nullish(),
    orders: z.array(orderSchema.transform(convertOrder).nullable().catch(null)).default([]),
  })
  .transform(({ orders, next }) => ({
    orders: orders.filter(Boolean),
    unreadableCount: orders.filter((order) => order === null).length,
    hasNextPage: Boolean(next) && orders.length > 0,
  }));

function buildFulfillmentsPath(externalOrderId) {
  return `${ORDERS_PATH}/${encodeURIComponent(externalOrderId)}/shipping_fulfillment`;
}

export function buildTrackingNumbersRequest(externalOrderId) {
  return { url: buildFulfillmentsPath(externalOrderId) };
}

export const trackingNumbersSchema = z
  .object({ fulfillments: z.array(z.object({ shipmentTrackingNumber: text })).default([]) })
  .transform(({ fulfillments }) =>
    fulfillments.map((fulfillment) => fulfillment.shipmentTrackingNumber).filter(Boolean),
  );

export function buildTrackingUploadRequest({ externalOrderId, items, trackingNumber }) {
  return {
    method: 'post',
    url: buildFulfillmentsPath(externalOrderId),
    data: {
      lineItems: items.map((item) => ({ lineItemId: item.line_item_id, quantity: item.quantity })),
      shippingCarrierCode: 'USPS',
      trackingNumber,
    },
  };
}
