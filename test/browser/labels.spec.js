import { formatTrackingNumber } from '@parcelwren/rules/trackingNumbers';
import { PDFDocument } from 'pdf-lib';
import { buyLabel } from '../../dev/purchaseFlow.js';
import { AUSTIN_RECIPIENT, BOSTON_RECIPIENT } from '../../dev/sampleShipments.js';
import { decodePdfBarcodes } from '../support/barcodes.js';
import { buyTaggedLabel } from '../support/labels.js';
import { checkScreen } from './support/checkScreen.js';
import { expect, test } from './support/fixtures.js';
import { countCachedPdfs, restartOffline } from './support/offline.js';
import { watchPrinting } from './support/printing.js';

const UNKNOWN_NUMBER = '92748931507708513018050063';

function getSearchBox(page) {
  return page.getByRole('textbox', { name: 'Search labels' });
}

test('Multi-word search', async ({ page, client, openApp }) => {
  await buyTaggedLabel(client, BOSTON_RECIPIENT, ['etsy']);
  await buyTaggedLabel(client, AUSTIN_RECIPIENT, ['etsy']);
  await openApp('/labels');
  const cards = page.getByTestId('server-labels').getByTestId('label-card');
  await expect(cards).toHaveCount(2);
  await checkScreen(page, 'my-labels');

  await getSearchBox(page).fill('etsy boston');

  await expect(cards).toHaveText([/Boston/]);
});

test('Batch lookup', async ({ page, context, client, openApp }) => {
  const labels = [await buyLabel(client), await buyLabel(client), await buyLabel(client)];
  const knownNumbers = labels
    .slice(0, 2)
    .map((label) => formatTrackingNumber(label.tracking_number));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp('/labels');

  const pastedText = [...knownNumbers, UNKNOWN_NUMBER].join('\n');
  await page.evaluate((text) => navigator.clipboard.writeText(text), pastedText);
  await getSearchBox(page).press('ControlOrMeta+V');

  await expect(page.getByRole('alert')).toContainText(
    `1 not found${formatTrackingNumber(UNKNOWN_NUMBER)}`,
  );
  await expect(page.getByTestId('server-labels').getByTestId('label-card')).toHaveText(
    knownNumbers.map((number) => new RegExp(number)),
  );
  await checkScreen(page, 'batch-lookup');
});

test('Offline', async ({ page, client, openApp }) => {
  const label = await buyLabel(client);
  await buyLabel(client, { to: AUSTIN_RECIPIENT });
  const printing = await watchPrinting(page);
  await openApp();
  await expect.poll(() => countCachedPdfs(page)).toBe(4);

  await restartOffline(page);
  await expect(page.getByRole('button', { name: 'New label' })).toBeDisabled();

  await page.getByRole('tab', { name: 'My Labels' }).click();
  const cards = page.getByTestId('local-labels').getByTestId('label-card');
  await expect(cards).toHaveText([/Austin/, /Boston/]);
  await checkScreen(page, 'my-labels-offline');

  await getSearchBox(page).fill('okafor boston');
  await expect(cards).toHaveText([/Boston/]);
  await cards.click();
  await page.getByRole('button', { name: 'Reprint' }).click();
  const [barcode] = await decodePdfBarcodes(await printing.waitForPrintedPdf());
  expect(barcode).toContain(label.tracking_number);
});

test('4x6 paper is remembered for the next label', async ({ page, client, openApp }) => {
  const printing = await watchPrinting(page);
  await openApp(`/labels/${(await buyLabel(client)).id}`);
  await page.getByRole('radio', { name: '4×6 label' }).click();
  await checkScreen(page, 'label-detail');

  await openApp(`/labels/${(await buyLabel(client)).id}`);
  await expect(page.getByRole('radio', { name: '4×6 label' })).toBeChecked();
  await page.getByRole('button', { name: 'Reprint' }).click();

  const document = await PDFDocument.load(await printing.waitForPrintedPdf());
  expect(document.getPage(0).getSize()).toEqual({ width: 288, height: 432 });
});

test('a refund request withdraws the PDF from the device', async ({ page, client, openApp }) => {
  await openApp(`/labels/${(await buyLabel(client)).id}`);
  await expect.poll(() => countCachedPdfs(page)).toBe(2);

  await page.getByRole('button', { name: 'Request refund' }).click();
  await page.getByRole('button', { name: 'Refund this label' }).click();

  await expect(page.getByText(/Expect .* around \w{3} \d+, \d{4}/)).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Reprint' })).toBeHidden();
  await expect.poll(() => countCachedPdfs(page)).toBe(0);
  await checkScreen(page, 'label-refund');
});
