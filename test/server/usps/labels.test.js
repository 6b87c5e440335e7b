import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HAZMAT_CATEGORIES, isHazmatMailable } from '@parcelwren/rules/hazmat';
import { PACKAGE_TYPES } from '@parcelwren/rules/packages';
import { SERVICES } from '@parcelwren/rules/services';
import { computeImpbCheckDigit, computeS10CheckDigit } from '@parcelwren/rules/trackingNumbers';
import fc from 'fast-check';
import set from 'lodash/set.js';
import times from 'lodash/times.js';
import { PDFDocument } from 'pdf-lib';
import { parseLabel } from '../../../server/gateways/usps/labelPurchase.js';
import { decodeImageBarcodes, decodePdfBarcodes } from '../../support/barcodes.js';
import { DAY_SECONDS } from '../../support/durations.js';
import { assertProperty } from '../../support/properties.js';
import { validShipmentArbitrary } from '../../support/shipmentArbitraries.js';
import { setUpUsps } from '../../support/uspsHarness.js';
import { buildCustoms, TO_CANADA, TO_MILITARY } from '../../support/uspsSamples.js';

const usps = await setUpUsps();
const { clock, faults, standIn, gateway, preparePurchase, buyLabel } = usps;

async function cancelLabel(target) {
  const { outcome } = await gateway.cancelLabel({ international: false, ...target });
  return outcome;
}

test('every rate offered for a valid shipment is bought at its quoted price', async () => {
  const coveredKinds = new Set();
  const property = fc.asyncProperty(validShipmentArbitrary, async (input) => {
    const { shipment, rates } = await usps.quoteShipment(input);
    for (const rate of rates) {
      const label = await gateway.purchaseLabel(usps.buildPurchase({ shipment, rate }));
      assert.equal(label.amountCents, rate.list_amount_cents);
      coveredKinds.add(rate.service).add(rate.package_type).add(rate.pricing);
    }
  });
  await assertProperty(property, { numRuns: 150 });

  const expectedKinds = [
    ...Object.keys(SERVICES),
    ...PACKAGE_TYPES,
    'cubic',
    'dimensional',
    'oversized',
  ];
  assert.deepEqual(
    expectedKinds.filter((kind) => !coveredKinds.has(kind)),
    [],
  );
});

test('each mailable hazmat category is declared with a code of its own', async () => {
  const categories = HAZMAT_CATEGORIES.filter((category) =>
    isHazmatMailable(category, { needsCustoms: false }),
  );
  const purchases = await Promise.all(
    categories.map((hazmat_category) => preparePurchase({ hazmat_category })),
  );
  await Promise.all(purchases.map(gateway.purchaseLabel));
  const codes = purchases.flatMap(({ request }) => request.body.packageDescription.extraServices);
  assert.equal(new Set(codes).size, categories.length);
});

test('a domestic barcode decodes at 203 dpi to the ZIP Code and tracking number', async () => {
  const { pdf, trackingNumber } = await buyLabel();
  assert.deepEqual(await decodePdfBarcodes(pdf), [`42002108\x1d${trackingNumber}`]);
});

test('an international barcode decodes at 203 dpi to the tracking number', async () => {
  const { pdf, trackingNumber } = await buyLabel(TO_CANADA);
  assert.deepEqual(await decodePdfBarcodes(pdf), [trackingNumber]);
});

test('a military label has a valid domestic tracking number', async () => {
  const { trackingNumber } = await buyLabel(TO_MILITARY);
  const digits = trackingNumber.slice(0, 21);
  assert.equal(trackingNumber, `${digits}${computeImpbCheckDigit(digits)}`);
});

test('an international label has a valid S10 tracking number', async () => {
  const { trackingNumber } = await buyLabel(TO_CANADA);
  const digits = trackingNumber.slice(2, 10);
  assert.equal(trackingNumber, `LZ${digits}${computeS10CheckDigit(digits)}US`);
});

for (const [itemCount, pageCount] of [
  [5, 1],
  [6, 2],
  [30, 3],
]) {
  test(`a customs form of ${itemCount} items has a 4x6 page count of ${pageCount}`, async () => {
    const customs = buildCustoms(...times(itemCount, () => ({ weight_oz: 0.1 })));
    const { pdf } = await buyLabel({ ...TO_CANADA, customs });
    const pageSizes = (await PDFDocument.load(pdf)).getPages().map((page) => page.getSize());
    assert.deepEqual(pageSizes, Array(pageCount).fill({ width: 288, height: 432 }));
  });
}

test('a Label Broker purchase returns the QR code and the PDF', async () => {
  const { qrPng, labelBrokerId, pdf } = await buyLabel({}, { labelFormat: 'qr' });
  assert.deepEqual(await decodeImageBarcodes(qrPng), [labelBrokerId]);
  assert.equal(pdf.toString('ascii', 0, 4), '%PDF');
});

test('a retry after a lost reply buys no second label', async () => {
  const purchase = await preparePurchase();
  const labelCount = standIn.getLedger().length;
  faults.add({ service: 'usps', operation: 'label', mode: 'lose-reply', times: 1 });
  await assert.rejects(gateway.purchaseLabel(purchase), { kind: 'unknown' });
  const { trackingNumber } = await gateway.purchaseLabel(purchase);
  assert.deepEqual(standIn.getLedger().slice(labelCount), [
    { tracking_number: trackingNumber, cancelled: false },
  ]);
});

test('a stored request with reordered keys returns the same label', async () => {
  const purchase = await preparePurchase();
  const label = await gateway.purchaseLabel(purchase);
  purchase.request.body = Object.fromEntries(Object.entries(purchase.request.body).reverse());
  assert.deepEqual(await gateway.purchaseLabel(purchase), label);
});

test('a reused key with a different body is refused', async () => {
  const purchase = await preparePurchase();
  await gateway.purchaseLabel(purchase);
  const { request } = await preparePurchase({ weight_oz: 32 });
  await assert.rejects(gateway.purchaseLabel({ ...purchase, request }), { kind: 'rejected' });
});

test('an unreadable 200 response leaves the outcome unknown', () => {
  assert.throws(() => parseLabel('--multipart-boundary'), { kind: 'unknown' });
});

// prettier-ignore
const REFUSAL_CASES = [
  { code: '160075', path: 'toAddress.lastName', value: undefined },
  { code: '160275', path: 'senderAddress.email', value: undefined },
  { code: '160001', path: 'packageDescription.mailingDate', value: '2027-01-11' },
  { code: '030007', path: 'packageDescription.rateIndicator', value: 'SP', shipment: { height_in: 22 } },
  { code: '160010', path: 'packageDescription.mailClass', value: 'PRIORITY_MAIL', shipment: { hazmat_category: 'aerosol' } },
  { code: '160120', path: 'customsForm', value: undefined, shipment: TO_MILITARY },
  { code: '160023', path: 'fromAddress.firm', value: undefined, shipment: TO_MILITARY },
  { code: '160205', path: 'packageDescription.weight', value: 0.5, shipment: TO_CANADA },
];

for (const { code, path, value, shipment } of REFUSAL_CASES) {
  test(`the stand-in refuses a wrong ${path} with ${code}`, async () => {
    const purchase = await preparePurchase(shipment);
    set(purchase.request.body, path, value);
    await assert.rejects(gateway.purchaseLabel(purchase), {
      kind: 'rejected',
      message: new RegExp(code),
    });
  });
}

test('cancelling twice reports cancelled both times', async () => {
  const { trackingNumber } = await buyLabel();
  assert.equal(await cancelLabel({ trackingNumber }), 'cancelled');
  assert.equal(await cancelLabel({ trackingNumber }), 'cancelled');
});

test('a label is cancelled by its idempotency key', async () => {
  const purchase = await preparePurchase(TO_CANADA);
  await gateway.purchaseLabel(purchase);
  await cancelLabel({ international: true, idempotencyKey: purchase.idempotencyKey });
  assert.equal(standIn.getLedger().at(-1).cancelled, true);
});

test('cancelling by a key that bought nothing reports not_found', async () => {
  assert.equal(await cancelLabel({ idempotencyKey: randomUUID() }), 'not_found');
});

test('cancelling a scanned label is denied', async () => {
  const { trackingNumber } = await buyLabel();
  await standIn.recordScan({ tracking_number: trackingNumber, status: 'in_transit' });
  assert.equal(await cancelLabel({ trackingNumber }), 'denied');
});

test('cancelling after the mailing date reports disputed, also when repeated', async () => {
  const { trackingNumber } = await buyLabel();
  clock.advance(DAY_SECONDS);
  assert.equal(await cancelLabel({ trackingNumber }), 'disputed');
  assert.equal(await cancelLabel({ trackingNumber }), 'disputed');
});
