import { isHazmatCode, SURFACE_HAZMAT_CODES } from '../pricing/extraServices.js';
import { drawHeader, drawTrackingSection, formatAddressLines, formatDate } from './sections.js';

function findEndorsement({ code }) {
  if (SURFACE_HAZMAT_CODES.includes(code)) return 'HAZMAT - SURFACE TRANSPORTATION ONLY';
  if (isHazmatCode(code)) return 'HAZMAT';
  return code === 922 ? 'ADULT SIGNATURE 21 REQUIRED' : null;
}

export function drawDomesticLabel(canvas, label) {
  drawHeader(canvas, label, { height: 72, bannerHeight: 28 });
  canvas.drawLines(formatAddressLines(label.fromAddress), { y: 120, width: 190, size: 8 });

  const { expectedDeliveryDate } = label.commitment;
  canvas.drawLines(['Expected delivery', formatDate(expectedDeliveryDate)], {
    y: 120,
    size: 7,
    align: 'right',
  });
  const endorsements = label.extras.map(findEndorsement).filter(Boolean);
  canvas.drawLines(endorsements, { y: 178, size: 9, isBold: true });

  canvas.drawLines(['SHIP', 'TO:'], { y: 216, size: 8, isBold: true });
  canvas.drawLines(formatAddressLines(label.toAddress), { x: 42, y: 220, width: 233, size: 13 });
  drawTrackingSection(canvas, label);
}
