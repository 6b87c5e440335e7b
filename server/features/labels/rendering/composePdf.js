import { grayscale, PageSizes, PDFDocument, StandardFonts } from 'pdf-lib';

const [LETTER_WIDTH_PT, LETTER_HEIGHT_PT] = PageSizes.Letter;
const TOP_MARGIN_PT = 72;
const CUT_LINE_GAP_PT = 9;
const PRINTER_DOT_PT = 72 / 203;
const INSTRUCTION_FONT_SIZE = 10;
const INSTRUCTION_LINE_HEIGHT_PT = 15;
const INSTRUCTIONS = [
  'Print one-sided at actual size (100%). Cut along the dashed line.',
  'Tape the label flat on the package, with no tape over the barcode.',
];

/** Keeps bars that the carrier aligned to a 203 dpi grid on that grid. */
function roundToPrinterDot(lengthPt) {
  return Math.round(lengthPt / PRINTER_DOT_PT) * PRINTER_DOT_PT;
}

function drawCuttingGuide(sheet, { x, y, width, height }, font) {
  sheet.drawRectangle({
    x: x - CUT_LINE_GAP_PT,
    y: y - CUT_LINE_GAP_PT,
    width: width + 2 * CUT_LINE_GAP_PT,
    height: height + 2 * CUT_LINE_GAP_PT,
    borderColor: grayscale(0.5),
    borderWidth: 0.5,
    borderDashArray: [4, 4],
  });
  sheet.drawText(INSTRUCTIONS.join('\n'), {
    x,
    y: y - 2 * INSTRUCTION_LINE_HEIGHT_PT,
    font,
    size: INSTRUCTION_FONT_SIZE,
    lineHeight: INSTRUCTION_LINE_HEIGHT_PT,
    color: grayscale(0.25),
  });
}

/** Draws each page of `source` unscaled on a letter sheet of its own. */
async function appendLetterSheets(output, source) {
  const font = output.embedStandardFont(StandardFonts.Helvetica);
  for (const page of await output.embedPages(source.getPages())) {
    const { width, height } = page;
    const topMargin = Math.min(TOP_MARGIN_PT, (LETTER_HEIGHT_PT - height) / 2);
    const x = roundToPrinterDot((LETTER_WIDTH_PT - width) / 2);
    const y = roundToPrinterDot(LETTER_HEIGHT_PT - topMargin - height);
    const sheet = output.addPage(PageSizes.Letter);
    sheet.drawPage(page, { x, y });
    drawCuttingGuide(sheet, { x, y, width, height }, font);
  }
}

async function appendOriginalPages(output, source) {
  for (const page of await output.copyPages(source, source.getPageIndices())) {
    output.addPage(page);
  }
}

export default async function composePdf({ pdfs, paper }) {
  const output = await PDFDocument.create({ updateMetadata: false });
  const appendPages = paper === 'letter' ? appendLetterSheets : appendOriginalPages;
  for (const pdf of pdfs) {
    await appendPages(output, await PDFDocument.load(pdf));
  }
  return output.save();
}
