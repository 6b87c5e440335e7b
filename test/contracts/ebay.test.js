import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { createAdjustableClock } from '../../dev/clock.js';
import { createEbayStandIn } from '../../dev/stand-ins/ebay/index.js';
import { ORDER_KINDS } from '../../dev/stand-ins/ebay/sampleOrders.js';
import { createFaults } from '../../dev/stand-ins/faults.js';
import { createEbayGateway } from '../../server/gateways/ebay/index.js';
import { loadOpenApi } from '../support/openApi.js';
import { setUpRecordingServer } from '../support/recordingServer.js';
import { readReferenceFile, REQUIRES_REFERENCE_DATA } from '../support/referenceData.js';

const FULFILLMENTS_PATH = '/order/{orderId}/shipping_fulfillment';

const { app, exchanges, url } = await setUpRecordingServer();

// eBay's file requires no property and allows any, so a misspelled name would otherwise pass.
function forbidUnknownProperties(document) {
  for (const schema of Object.values(document.components.schemas)) {
    schema.additionalProperties = false;
  }
}

describe('the eBay gateway and stand-in', REQUIRES_REFERENCE_DATA, () => {
  const clock = createAdjustableClock();
  let openApi, gateway, accessToken, order;

  function assertLastExchangeConforms(method, path) {
    const { request, response } = exchanges.at(-1);
    openApi.assertRequest({ method, path, query: request.query, body: request.body });
    openApi.assertResponse({ method, path, ...response });
  }

  function uploadTracking() {
    return gateway.uploadTracking(accessToken, {
      externalOrderId: order.external_order_id,
      items: order.items,
      trackingNumber: '9400111899223197428490',
    });
  }

  before(async () => {
    openApi = loadOpenApi('ebay/sell_fulfillment_v1_oas3.json', forbidUnknownProperties);

    const urls = { url, publicUrl: url, apiUrl: url, publicApiUrl: url };
    const standIn = createEbayStandIn({ ...urls, clock, faults: createFaults(), state: {} });
    app.use(standIn.router);
    gateway = createEbayGateway({ settings: standIn.environment, clock });

    const consent = await fetch(`${gateway.buildConsentUrl('state')}&consent=accept`, {
      redirect: 'manual',
    });
    const code = new URL(consent.headers.get('Location')).searchParams.get('code');
    accessToken = (await gateway.exchangeAuthorizationCode(code)).token;
    ORDER_KINDS.forEach((kind) => standIn.addOrders({ kind }));
    [order] = (await gateway.fetchOrderPage(accessToken, { offset: 0 })).orders;
  });

  test('the first sync conforms to getOrders', async () => {
    await gateway.fetchOrderPage(accessToken, { offset: 0 });
    assertLastExchangeConforms('get', '/order');
  });

  test('a later sync conforms to getOrders', async () => {
    await gateway.fetchOrderPage(accessToken, { modifiedSince: order.modified_at, offset: 0 });
    assertLastExchangeConforms('get', '/order');
  });

  test('reading orders by id conforms to getOrders', async () => {
    await gateway.fetchOrders(accessToken, [order.external_order_id]);
    assertLastExchangeConforms('get', '/order');
  });

  test('the tracking upload conforms to createShippingFulfillment', async () => {
    await uploadTracking();
    assertLastExchangeConforms('post', FULFILLMENTS_PATH);
  });

  test('reading tracking numbers conforms to getShippingFulfillments', async () => {
    await uploadTracking();
    await gateway.fetchTrackingNumbers(accessToken, order.external_order_id);
    assertLastExchangeConforms('get', FULFILLMENTS_PATH);
  });

  test('the signature of eBay’s sample deletion notice verifies', () => {
    const sample = JSON.parse(readReferenceFile('ebay/account-deletion-vector.json'));
    const isValid = gateway.verifyNoticeSignature({
      rawBody: Buffer.from(sample.rawBody),
      body: JSON.parse(sample.rawBody),
      signature: gateway.parseNoticeSignature(sample.signatureHeader),
      publicKey: sample.publicKeyResponse.key,
    });
    assert.equal(isValid, true);
  });
});
