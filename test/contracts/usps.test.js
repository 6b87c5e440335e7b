import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PACKAGE_TYPES } from '@parcelwren/rules/packages';
import fc from 'fast-check';
import memoize from 'lodash/memoize.js';
import { BOSTON_RECIPIENT } from '../../dev/sampleShipments.js';
import { loadOpenApi } from '../support/openApi.js';
import { assertProperty } from '../support/properties.js';
import { REQUIRES_REFERENCE_DATA } from '../support/referenceData.js';
import { validShipmentArbitrary } from '../support/shipmentArbitraries.js';
import { listUndeclaredProperties } from '../support/undeclaredProperties.js';
import { setUpUsps } from '../support/uspsHarness.js';
import { TO_CANADA, TO_MILITARY } from '../support/uspsSamples.js';

const usps = await setUpUsps();
const { gateway, standIn, exchanges } = usps;

const FILE_NAMES_BY_API = {
  addresses: 'addresses',
  shipments: 'shipping-options',
  payments: 'payments',
  labels: 'domestic-labels',
  'international-labels': 'international-labels',
  tracking: 'tracking-v3r2',
};

/**
 * USPS's files combine `additionalProperties: false` with `allOf`, and use `oneOf` for overlapping
 * schemas, which no value can satisfy. Both are relaxed; `assertPropertiesDeclared` restores the strictness.
 */
function relaxSchemas(node) {
  if (node === null || typeof node !== 'object') return;
  delete node.additionalProperties;
  if (node.oneOf) {
    node.anyOf = node.oneOf;
    delete node.oneOf;
  }
  Object.values(node).forEach(relaxSchemas);
}

const loadApi = memoize((apiName) => {
  let document;
  const api = loadOpenApi(`usps/openapi/${FILE_NAMES_BY_API[apiName]}.yaml`, (source) => {
    relaxSchemas(source);
    document = source;
  });
  return { ...api, document };
});

function assertPropertiesDeclared(document, { schema }, body) {
  assert.deepEqual(listUndeclaredProperties(document, [schema], body), []);
}

function assertExchange({ request, response }) {
  const [, apiName, resourcePath] = request.path.match(/^\/([\w-]+)\/v3\w*(.+)$/);
  // The reference data has no OpenAPI file for OAuth.
  if (apiName === 'oauth2') return;
  const { document, assertRequest, assertResponse } = loadApi(apiName);
  const { method, query, body, headers } = request;
  const path = resourcePath.replace(/label\/\w+$/, 'label/{trackingNumber}');

  const contentType = headers.accept.includes('vnd.usps') ? headers.accept : 'application/json';
  assertRequest({ method, path, query, body });
  assertResponse({ method, path, contentType, ...response });

  const { requestBody, responses } = document.paths[path][method];
  if (body) assertPropertiesDeclared(document, requestBody.content['application/json'], body);
  if (response.status < 300) {
    assertPropertiesDeclared(
      document,
      responses[response.status].content[contentType],
      response.body,
    );
  }
}

/** Declares a test that checks every request and response that `sendCalls` causes. */
function testExchanges(title, sendCalls) {
  test(`${title} conform to the USPS OpenAPI files`, REQUIRES_REFERENCE_DATA, async () => {
    const startIndex = exchanges.length;
    await sendCalls();
    assert.ok(exchanges.length > startIndex);
    exchanges.slice(startIndex).forEach(assertExchange);
  });
}

async function buyEveryRate(overrides) {
  const { shipment, rates } = await usps.quoteShipment(overrides);
  for (const rate of rates) {
    await gateway.purchaseLabel(usps.buildPurchase({ shipment, rate }));
  }
}

testExchanges('address checks', async () => {
  for (const street1 of ['24 Beacon Street', '1 Highrise Ave', '1 Nowhere Rd']) {
    await gateway.checkAddress({ ...BOSTON_RECIPIENT, street1 });
  }
  await gateway.checkAddress({ ...BOSTON_RECIPIENT, street2: 'Apt 4' });
});

const DESTINATIONS = { domestic: {}, military: TO_MILITARY, international: TO_CANADA };

for (const [name, destination] of Object.entries(DESTINATIONS)) {
  testExchanges(`${name} rates and labels of each package type`, async () => {
    for (const package_type of PACKAGE_TYPES) {
      await buyEveryRate({ ...destination, package_type });
    }
  });
}

testExchanges('labels with insurance, signature and hazmat', () =>
  buyEveryRate({ insurance_cents: 60_000, signature: 'standard', hazmat_category: 'dry_ice' }),
);

testExchanges('Label Broker labels', () => usps.buyLabel({}, { labelFormat: 'qr' }));

testExchanges('generated shipments', () =>
  assertProperty(fc.asyncProperty(validShipmentArbitrary, buyEveryRate), { numRuns: 30 }),
);

testExchanges('cancellations by number and by key', async () => {
  for (const destination of [{}, TO_CANADA]) {
    const { request, idempotencyKey } = await usps.preparePurchase(destination);
    const { international } = request;
    const { trackingNumber } = await gateway.purchaseLabel({ request, idempotencyKey });
    await gateway.cancelLabel({ international, idempotencyKey });
    await gateway.cancelLabel({ international, trackingNumber });
  }
});

testExchanges('tracking lookups', async () => {
  const { trackingNumber } = await usps.buyLabel();
  await standIn.recordScan({
    tracking_number: trackingNumber,
    status: 'delivered',
    send_webhook: false,
  });
  await gateway.fetchTracking([trackingNumber]);
  await gateway.fetchTracking([trackingNumber, '9400111206206406260787']);
});

test('a misspelled request property fails the check', REQUIRES_REFERENCE_DATA, async () => {
  await usps.buyLabel(TO_MILITARY);
  const exchange = exchanges.at(-1);
  exchange.request.body.customsForm.contents[0].countryOfOrigin = 'US';
  assert.throws(() => assertExchange(exchange), /customsForm\.contents\.0\.countryOfOrigin/);
});
