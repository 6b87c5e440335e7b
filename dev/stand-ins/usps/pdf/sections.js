import { formatTrackingNumber } from '@parcelwren/rules/trackingNumbers';
import round from 'lodash/round.js';
import uniq from 'lodash/uniq.js';
import { MAIL_CLASSES } from '../mailClasses.js';
import { MARGIN, PAGE_WIDTH } from './canvas.js';

const SAMPLE_NOTICE = 'SAMPLE, NOT VALID POSTAGE';
const SIGNATURE_CODES = [921, 922, 981];

function joinWords(words, separator = ' ') {
  return words.filter(Boolean).join(separator);
}

export function formatAddressLines(address) {
  const postalCode = address.postalCode ?? joinWords([address.ZIPCode, address.ZIPPlus4], '-');
  return [
    ...uniq([joinWords([address.firstName, address.lastName]), address.firm]),
    address.streetAddress,
    address.secondaryAddress,
    joinWords([address.city, address.state ?? address.province, postalCode]),
    address.country,
  ]
    .filter(Boolean)
    .map((line) => line.toUpperCase());
}

export function formatWeight(pounds) {
  const ounces = round(pounds * 16, 2);
  return `${Math.floor(ounces / 16)} lb ${round(ounces % 16, 2)} oz`;
}

export function formatDate(isoDate) {
  const [year, month, day] = isoDate.split('-');
  return `${month}/${day}/${year}`;
}

/** The service letter in a square of side `height`, the postage box, and the banner below them. */
export function drawHeader(canvas, label, { height, bannerHeight }) {
  const { mailClass, mailingDate, weight } = label.packageDescription;
  const { serviceLetter, banner } = MAIL_CLASSES[mailClass];
  const bottom = MARGIN + height;
  const letterBox = { x: MARGIN, width: height, align: 'center', isBold: true };
  canvas.drawText(serviceLetter, { ...letterBox, y: MARGIN + height * 0.84, size: height * 0.95 });
  canvas.fillRectangle({ x: MARGIN + height, y: MARGIN, width: 1, height });

  const x = MARGIN + height + 8;
  const postageBox = { x, width: PAGE_WIDTH - MARGIN - 8 - x, align: 'center' };
  const middle = MARGIN + height / 2;
  const priceName = label.product.isFlatRate ? 'Commercial Flat Rate' : 'Commercial';
  canvas.drawText(SAMPLE_NOTICE, { ...postageBox, y: middle - 6, size: 11, isBold: true });
  canvas.drawLines(
    [
      `${formatDate(mailingDate)}   Mailed from ${label.fromAddress.ZIPCode}`,
      joinWords([formatWeight(weight), label.zone && `Zone ${label.zone}`, priceName], '   '),
    ],
    { ...postageBox, y: middle + 6, size: 8 },
  );

  canvas.drawRule(bottom);
  const size = bannerHeight * 0.64;
  canvas.drawText(banner, { y: bottom + bannerHeight * 0.75, size, align: 'center', isBold: true });
  canvas.drawRule(bottom + bannerHeight);
}

function buildBarcodeSymbol({ trackingNumber, toAddress, isInternational }) {
  if (isInternational) return { bcid: 'code128', text: trackingNumber };
  const text = `(420)${toAddress.ZIPCode}(${trackingNumber.slice(0, 2)})${trackingNumber.slice(2)}`;
  return { bcid: 'gs1-128', text };
}

/** The barcode between its heavy bars, and the sample notice, at the foot of the first page. */
export function drawTrackingSection(canvas, label) {
  const needsSignature = label.extras.some(({ code }) => SIGNATURE_CODES.includes(code));
  const caption = needsSignature ? 'USPS SIGNATURE TRACKING #' : 'USPS TRACKING #';
  const style = { size: 11, align: 'center', isBold: true };
  canvas.drawRule(304, 4);
  canvas.drawText(caption, { ...style, y: 321 });
  canvas.drawBarcode(buildBarcodeSymbol(label), { y: 328, height: 58 });
  canvas.drawText(formatTrackingNumber(label.trackingNumber), { ...style, y: 401 });
  canvas.drawRule(406, 4);
  drawSampleFooter(canvas);
}

export function drawSampleFooter(canvas) {
  canvas.drawText(SAMPLE_NOTICE, { y: 421, size: 8, align: 'center', isBold: true });
}
