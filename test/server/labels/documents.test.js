import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { PAPER_SIZES } from '@parcelwren/rules/paper';
import { grayscale, PDFDocument } from 'pdf-lib';
import { PNG } from 'pngjs';
import { requireSuccess } from '../../../dev/apiClient.js';
import { buyLabel } from '../../../dev/purchaseFlow.js';
import { T_SHIRT_CUSTOMS, TORONTO_RECIPIENT } from '../../../dev/sampleShipments.js';
import { findDocuments } from '../../../server/features/labels/documentQueries.js';
import { composePdf, renderPreview } from '../../../server/features/labels/rendering/index.js';
import { decodeImageBarcodes, decodePdfBarcodes } from '../../support/barcodes.js';
import { buyRefusedLabel } from '../../support/labels.js';
import { setUpServer } from '../../support/setUpServer.js';

const PAGE_SIZES_PT = { '4x6': { width: 288, height: 432 }, letter: { width: 612, height: 792 } };

const server = await setUpServer();
const client = await server.signUp();
const label = await buyLabel(client);
const qrLabel = await buyLabel(client, {}, { labelFormat: 'qr' });

async function downloadDocument({ id }, name) {
  return requireSuccess(await client.get(`/v1/labels/${id}/${name}`));
}

/** Resolves with the distinct error codes of every route that serves a label's documents. */
async function collectErrorCodes(requester, { id }) {
  const responses = await Promise.all([
    ...['pdf', 'preview', 'qr'].map((name) => requester.get(`/v1/labels/${id}/${name}`)),
    requester.post('/v1/labels/pdf', { label_ids: [id] }),
  ]);
  return [...new Set(responses.map((response) => response.body.error?.code))];
}

async function listPageSizes(pdf) {
  return (await PDFDocument.load(pdf)).getPages().map((page) => page.getSize());
}

function removeRoutingPrefixes(barcodes) {
  return barcodes.map((text) => text.split('\u001d').at(-1));
}

for (const paper of PAPER_SIZES) {
  test(`the ${paper} PDF is one page of that size`, async () => {
    const pdf = await downloadDocument(label, `pdf?paper=${paper}`);
    assert.deepEqual(await listPageSizes(pdf), [PAGE_SIZES_PT[paper]]);
  });

  test(`the barcode on ${paper} paper decodes at 203 dpi`, async () => {
    const barcodes = await decodePdfBarcodes(await downloadDocument(label, `pdf?paper=${paper}`));
    assert.deepEqual(removeRoutingPrefixes(barcodes), [label.tracking_number]);
  });

  test(`a merged ${paper} PDF keeps the requested order`, async () => {
    const body = { label_ids: [qrLabel.id, label.id], paper };
    const pdf = requireSuccess(await client.post('/v1/labels/pdf', body));
    const expectedNumbers = [qrLabel.tracking_number, label.tracking_number];
    assert.deepEqual(removeRoutingPrefixes(await decodePdfBarcodes(pdf)), expectedNumbers);
  });
}

test('the letter page holds the label at its true size', async () => {
  const blackLabel = await PDFDocument.create();
  blackLabel.addPage([288, 432]).drawRectangle({ width: 288, height: 432, color: grayscale(0) });
  const pdf = await composePdf({ pdfs: [await blackLabel.save()], paper: 'letter' });

  const { data } = PNG.sync.read(await renderPreview(pdf));

  const blackPixelCount = data.filter((value, index) => index % 4 === 0 && value === 0).length;
  assert.equal((blackPixelCount / 203 ** 2).toFixed(1), '24.0');
});

test('every page of a long customs form gets a letter sheet', async () => {
  const item = { ...T_SHIRT_CUSTOMS.items[0], quantity: 1, weight_oz: 1 };
  const customs = { ...T_SHIRT_CUSTOMS, items: Array(12).fill(item) };
  const customsLabel = await buyLabel(client, { to: TORONTO_RECIPIENT, customs });

  const carrierPages = await listPageSizes(await downloadDocument(customsLabel, 'pdf'));
  const letterPages = await listPageSizes(await downloadDocument(customsLabel, 'pdf?paper=letter'));

  assert.ok(carrierPages.length > 1);
  assert.equal(letterPages.length, carrierPages.length);
});

test('the preview is rendered on demand and shows the barcode', async () => {
  const barcodes = await decodeImageBarcodes(await downloadDocument(label, 'preview'));
  assert.deepEqual(removeRoutingPrefixes(barcodes), [label.tracking_number]);
});

test('the preview job stores the image', async () => {
  const { id } = await buyLabel(client);
  await server.runJobs();
  assert.notEqual((await findDocuments(server.pool, id)).preview_png, null);
});

test('the QR code holds the Label Broker id', async () => {
  const [text] = await decodeImageBarcodes(await downloadDocument(qrLabel, 'qr'));
  assert.ok(text.includes(qrLabel.label_broker_id));
});

test('a label bought for printing has no QR code', async () => {
  assert.equal((await client.get(`/v1/labels/${label.id}/qr`)).status, 404);
});

test('documents are hidden from other users', async () => {
  assert.deepEqual(await collectErrorCodes(await server.signUp(), qrLabel), ['not_found']);
});

test('a refund request withdraws every document', async () => {
  const refundedLabel = await buyLabel(client, {}, { labelFormat: 'qr' });
  await client.post(`/v1/labels/${refundedLabel.id}/refund`);
  assert.deepEqual(await collectErrorCodes(client, refundedLabel), ['label_withdrawn']);
});

test('a refund request removes the PDF address and the Label Broker id', async () => {
  const { id } = await buyLabel(client, {}, { labelFormat: 'qr' });
  const { pdf_url, label_broker_id } = (await client.post(`/v1/labels/${id}/refund`)).body.label;
  assert.deepEqual([pdf_url, label_broker_id], [null, null]);
});

test('a label whose documents were erased is withdrawn', async () => {
  const erasedLabel = await buyLabel(client);
  await server.pool.query('delete from label_documents where label_id = $1', [erasedLabel.id]);
  assert.deepEqual(await collectErrorCodes(client, erasedLabel), ['label_withdrawn']);
});

test('a failed label has no documents', async () => {
  const failedLabel = await buyRefusedLabel(client, server.controls);
  assert.deepEqual(await collectErrorCodes(client, failedLabel), ['label_not_purchased']);
});

test('a merged PDF takes at most 100 labels', async () => {
  const labelIds = Array.from({ length: 101 }, () => randomUUID());
  assert.equal((await client.post('/v1/labels/pdf', { label_ids: labelIds })).status, 422);
});
