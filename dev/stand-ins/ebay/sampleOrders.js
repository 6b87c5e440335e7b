import { addDays } from '@parcelwren/rules/time';

const LISTINGS = [
  {
    legacyItemId: '296100000001',
    title: 'Hand-thrown stoneware mug, speckled blue, 12 oz',
    sku: 'MUG-BLU',
    priceCents: 2450,
  },
  {
    legacyItemId: '296100000002',
    title: 'Cotton T-shirt',
    sku: 'TEE-WREN-M',
    priceCents: 1800,
    legacyVariationId: '594000000001',
    variationAspects: [{ name: 'Size', value: 'Medium' }],
  },
];

const FIRST_NAMES = ['Priya', 'Marcus', 'Elena', 'Tomás', 'Grace', 'Owen', 'Naomi', 'Felix'];
const LAST_NAMES = ['Raman', 'Bell', 'Novak', 'Ibarra', 'Whitfield', 'Park', 'Adeyemi'];
const LOCATIONS = [
  ['1221 SW 4th Ave', 'Portland', 'OR', '97204'],
  ['1437 Bannock St', 'Denver', 'CO', '80202'],
  ['121 N LaSalle St', 'Chicago', 'IL', '60602'],
  ['55 Trinity Ave SW', 'Atlanta', 'GA', '30303'],
  ['600 4th Ave', 'Seattle', 'WA', '98104'],
  ['414 Grant St', 'Pittsburgh', 'PA', '15219'],
  ['200 W Washington St', 'Phoenix', 'AZ', '85003'],
  ['350 S 5th St', 'Minneapolis', 'MN', '55415'],
  ['1300 Perdido St', 'New Orleans', 'LA', '70112'],
].map(([addressLine1, city, stateOrProvince, postalCode]) => ({
  addressLine1,
  city,
  stateOrProvince,
  postalCode,
  countryCode: 'US',
}));
const FOREIGN_LOCATION = {
  addressLine1: '100 Queen St W',
  city: 'Toronto',
  stateOrProvince: 'ON',
  postalCode: 'M5H 2N2',
  countryCode: 'CA',
};
const HUB_LOCATION = {
  addressLine1: '110 Internationale Blvd',
  addressLine2: 'evtn:h7k2m9p',
  city: 'Glendale Heights',
  stateOrProvince: 'IL',
  postalCode: '60139',
  countryCode: 'US',
};

// eBay's amounts are strings that drop trailing zeros.
function buildAmount(cents) {
  return { value: String(cents / 100), currency: 'USD' };
}

export function getShippingStep(order) {
  return order.fulfillmentStartInstructions[0].shippingStep;
}

/** Each entry turns a paid domestic order into its kind. */
const ORDER_MODIFIERS = {
  domestic() {},
  priority(order) {
    getShippingStep(order).shippingServiceCode = 'USPSPriority';
  },
  international(order) {
    getShippingStep(order).shipTo.contactAddress = { ...FOREIGN_LOCATION };
  },
  hub(order) {
    order.program = { ebayInternationalShipping: { returnsManagedBy: 'EBAY' } };
    Object.assign(order.fulfillmentStartInstructions[0], {
      ebaySupportedFulfillment: true,
      finalDestinationAddress: FOREIGN_LOCATION,
    });
    getShippingStep(order).shipToReferenceId = `A${order.orderId.replaceAll('-', '')}`;
    getShippingStep(order).shipTo.contactAddress = { ...HUB_LOCATION };
  },
  unprintable(order) {
    getShippingStep(order).shipTo.fullName = '東京 太郎';
  },
  unpaid(order) {
    order.orderPaymentStatus = 'PENDING';
  },
  pickup(order) {
    order.fulfillmentStartInstructions = [{ fulfillmentInstructionsType: 'PREPARE_FOR_PICKUP' }];
  },
  malformed(order) {
    order.lineItems = [];
  },
};

export const ORDER_KINDS = Object.keys(ORDER_MODIFIERS);

/**
 * @param {object} options
 * @param {number} options.serialNumber Unique across stores.
 * @param {number} options.index The order's index in its store, which selects buyer and listing.
 */
export function buildOrder({ serialNumber, index, sellerId, kind, quantity, now }) {
  const { priceCents, ...listing } = LISTINGS[index % LISTINGS.length];
  const firstName = FIRST_NAMES[index % FIRST_NAMES.length];
  const cost = buildAmount(priceCents * quantity);
  const order = {
    orderId: `14-11872-${String(30_000 + serialNumber)}`,
    sellerId,
    creationDate: now.toISOString(),
    lastModifiedDate: now.toISOString(),
    orderFulfillmentStatus: 'NOT_STARTED',
    orderPaymentStatus: 'PAID',
    cancelStatus: { cancelState: 'NONE_REQUESTED', cancelRequests: [] },
    buyer: { username: `buyer_${serialNumber}` },
    pricingSummary: { priceSubtotal: cost, total: cost },
    lineItems: [
      {
        ...listing,
        lineItemId: String(10_060_000_000_000 + serialNumber),
        quantity,
        lineItemCost: cost,
        total: cost,
        lineItemFulfillmentStatus: 'NOT_STARTED',
        // The offset keeps the ship-by order of orders that are created in the same millisecond.
        lineItemFulfillmentInstructions: {
          shipByDate: addDays(now.getTime() + index, 2).toISOString(),
        },
      },
    ],
    fulfillmentStartInstructions: [
      {
        fulfillmentInstructionsType: 'SHIP_TO',
        shippingStep: {
          shippingServiceCode: 'ShippingMethodStandard',
          shipTo: {
            fullName: `${firstName} ${LAST_NAMES[index % LAST_NAMES.length]}`,
            contactAddress: { ...LOCATIONS[index % LOCATIONS.length] },
            primaryPhone: { phoneNumber: '2025550143' },
            email: `buyer_${serialNumber}@members.example.com`,
          },
        },
      },
    ],
  };
  ORDER_MODIFIERS[kind](order);
  return order;
}
