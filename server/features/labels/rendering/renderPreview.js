import { PDFiumLibrary } from '@hyzyla/pdfium';
import { PNG } from 'pngjs';

// 203 dpi: 812 x 1218 pixels for a 4x6 label.
const SCALE = 203 / 72;
// Grayscale in and out. Row filters cost time and gain little on line art.
const PNG_OPTIONS = {
  colorType: 0,
  inputColorType: 0,
  inputHasAlpha: false,
  filterType: 0,
  deflateStrategy: 0,
  deflateLevel: 6,
};

const library = await PDFiumLibrary.init();

/** Renders the first page of `pdf` as a PNG. */
export default async function renderPreview(pdf) {
  const document = await library.loadDocument(pdf);
  try {
    const bitmap = await document
      .getPage(0)
      .render({ scale: SCALE, colorSpace: 'Gray', render: 'bitmap' });
    return PNG.sync.write({ ...bitmap, data: Buffer.from(bitmap.data.buffer) }, PNG_OPTIONS);
  } finally {
    document.destroy();
  }
}
