import { PDFDocument, StandardFonts } from 'pdf-lib';
import { addCanvas } from './canvas.js';
import { drawCustomsLabel } from './customsLabel.js';
import { drawDomesticLabel } from './domesticLabel.js';

/** @param {object} label An order from labelOrders.js, with its `trackingNumber`. */
export async function renderLabelPdf(label) {
  // Without metadata there is no timestamp, so a replayed purchase returns identical bytes.
  const document = await PDFDocument.create({ updateMetadata: false });
  const fonts = {
    regular: document.embedStandardFont(StandardFonts.Helvetica),
    bold: document.embedStandardFont(StandardFonts.HelveticaBold),
  };
  const addPage = () => addCanvas(document, fonts);
  if (label.customsForm) {
    drawCustomsLabel(addPage, label);
  } else {
    drawDomesticLabel(addPage(), label);
  }
  return Buffer.from(await document.save({ useObjectStreams: false }));
}
