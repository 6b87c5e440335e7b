import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';
import {
  drawHeader,
  drawSampleFooter,
  drawTrackingSection,
  formatAddressLines,
  formatWeight,
} from './sections.js';

const FIRST_PAGE_ITEM_COUNT = 5;
const CONTINUATION_PAGE_ITEM_COUNT = 15;

const COLUMNS = [
  { title: 'Description', x: 13, width: 104 },
  { title: 'Qty', x: 119, width: 18, align: 'right' },
  { title: 'Weight', x: 140, width: 38, align: 'right' },
  { title: 'US$', x: 181, width: 32, align: 'right' },
  { title: 'HS code', x: 219, width: 35 },
  { title: 'Origin', x: 256, width: 19, align: 'right' },
];

function drawRow(canvas, cells, style) {
  COLUMNS.forEach((column, index) => {
    canvas.drawText(cells[index] ?? '', { ...column, size: 6.5, ...style });
  });
}

function formatItemCells(item) {
  return [
    item.itemDescription,
    String(item.itemQuantity),
    formatWeight(item.itemTotalWeight),
    item.itemTotalValue.toFixed(2),
    item.HSTariffNumber,
    item.countryofOrigin,
  ];
}

function drawItemTable(canvas, items, { y, rowHeight }) {
  const titles = COLUMNS.map((column) => column.title);
  drawRow(canvas, titles, { y, isBold: true });
  canvas.drawRule(y + 2.5, 0.5);
  items.forEach((item, index) => {
    drawRow(canvas, formatItemCells(item), { y: y + 2 + (index + 1) * rowHeight });
  });
}

function drawTotals(canvas, contents, y) {
  const totals = {
    itemDescription: contents.length > FIRST_PAGE_ITEM_COUNT ? 'Total of all pages' : 'Total',
    itemQuantity: sumBy(contents, 'itemQuantity'),
    itemTotalWeight: sumBy(contents, 'itemTotalWeight'),
    itemTotalValue: sumBy(contents, 'itemTotalValue'),
  };
  canvas.drawRule(y - 8, 0.5);
  drawRow(canvas, formatItemCells(totals), { y, isBold: true });
  canvas.drawRule(y + 3, 0.5);
}

function drawFirstPage(canvas, label, pageCount) {
  const { contents, customsContentType, AESITN } = label.customsForm;
  const { nonDeliveryOption = 'RETURN' } = label.packageDescription.packageOptions;
  drawHeader(canvas, label, { height: 44, bannerHeight: 18 });

  canvas.drawText('FROM:', { y: 77, size: 6, isBold: true });
  canvas.drawLines(formatAddressLines(label.fromAddress), { x: 42, y: 77, width: 233, size: 6 });
  canvas.drawText('TO:', { y: 118, size: 8, isBold: true });
  canvas.drawLines(formatAddressLines(label.toAddress), {
    x: 42,
    y: 119,
    width: 233,
    size: 10,
    isBold: true,
  });

  canvas.drawRule(185);
  const title = `CUSTOMS DECLARATION: ${customsContentType.replace('_', ' ')}`;
  canvas.drawText(title, { y: 195, size: 8, isBold: true });
  canvas.drawText(`Page 1 of ${pageCount}`, { y: 195, size: 6.5, align: 'right' });
  drawItemTable(canvas, contents.slice(0, FIRST_PAGE_ITEM_COUNT), { y: 206, rowHeight: 9 });
  drawTotals(canvas, contents, 265);
  canvas.drawLines(
    [
      `AES/ITN/Exemption: ${AESITN}     If undeliverable: ${nonDeliveryOption}`,
      'I certify that the particulars given in this customs declaration are correct.',
    ],
    { y: 277, size: 6.5 },
  );
  canvas.drawText(`Sender's signature and date: ${'_'.repeat(48)}`, { y: 299, size: 6.5 });
  drawTrackingSection(canvas, label);
}

function drawContinuationPage(canvas, label, { items, pageNumber, pageCount }) {
  canvas.drawText('CUSTOMS DECLARATION, CONTINUED', {
    y: 25,
    size: 12,
    align: 'center',
    isBold: true,
  });
  canvas.drawText(label.trackingNumber, { y: 42, size: 9, isBold: true });
  canvas.drawText(`Page ${pageNumber} of ${pageCount}`, { y: 42, size: 9, align: 'right' });
  canvas.drawRule(49);
  drawItemTable(canvas, items, { y: 60, rowHeight: 18 });
  drawSampleFooter(canvas);
}

/** The label with its integrated customs form. Items after the fifth go on further pages. */
export function drawCustomsLabel(addPage, label) {
  const remainingItems = label.customsForm.contents.slice(FIRST_PAGE_ITEM_COUNT);
  const continuations = chunk(remainingItems, CONTINUATION_PAGE_ITEM_COUNT);
  const pageCount = continuations.length + 1;
  drawFirstPage(addPage(), label, pageCount);
  continuations.forEach((items, index) => {
    drawContinuationPage(addPage(), label, { items, pageNumber: index + 2, pageCount });
  });
}
