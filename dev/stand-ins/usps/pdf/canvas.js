import bwip from 'bwip-js';
import sum from 'lodash/sum.js';
import { fill, grayscale, rectangle } from 'pdf-lib';

export const PAGE_WIDTH = 288;
const PAGE_HEIGHT = 432;
export const MARGIN = 6;
const CONTENT_LEFT = 13;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * CONTENT_LEFT;

// Bars are a whole number of dots wide on a 203 dpi thermal printer.
const DOT_WIDTH = 72 / 203;
const DOTS_PER_MODULE = 3;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

/** Adds a framed 4x6 page. Coordinates are in points from its top left corner. */
export function addCanvas(document, fonts) {
  const page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
  const frameWidth = PAGE_WIDTH - 2 * MARGIN;
  page.drawRectangle({
    x: MARGIN,
    y: MARGIN,
    width: frameWidth,
    height: PAGE_HEIGHT - 2 * MARGIN,
    borderColor: grayscale(0),
    borderWidth: 1,
  });

  function fillRectangle({ x, y, width, height }) {
    page.pushOperators(rectangle(x, PAGE_HEIGHT - y - height, width, height), fill());
  }

  /** `y` is the baseline. Text that is wider than `width` is scaled down to fit. */
  function drawText(text, options) {
    const { x = CONTENT_LEFT, y, width = CONTENT_WIDTH, align = 'left', isBold } = options;
    const font = isBold ? fonts.bold : fonts.regular;
    // Summed per character because pdf-lib measures with kerning but draws without it.
    const unitWidth = sum([...text].map((character) => font.widthOfTextAtSize(character, 1)));
    const size = Math.min(options.size, width / unitWidth);
    const offset = (width - unitWidth * size) * ALIGNMENT_FRACTIONS[align];
    page.drawText(text, { x: x + offset, y: PAGE_HEIGHT - y, size, font });
  }

  return {
    fillRectangle,
    drawText,

    drawLines(lines, options) {
      lines.forEach((line, index) => {
        drawText(line, { ...options, y: options.y + index * options.size * 1.2 });
      });
    },

    drawRule(y, height = 1) {
      fillRectangle({ x: MARGIN, y, width: frameWidth, height });
    },

    /** Centers a linear barcode. `symbol` is bwip-js's `{bcid, text}`. */
    drawBarcode(symbol, { y, height }) {
      const [{ sbs: moduleCounts }] = bwip.raw(symbol);
      const dotCounts = Array.from(moduleCounts, (count) => count * DOTS_PER_MODULE);
      let dotIndex = Math.round((PAGE_WIDTH / DOT_WIDTH - sum(dotCounts)) / 2);
      dotCounts.forEach((dotCount, index) => {
        const isBar = index % 2 === 0;
        if (isBar) {
          fillRectangle({ x: dotIndex * DOT_WIDTH, y, width: dotCount * DOT_WIDTH, height });
        }
        dotIndex += dotCount;
      });
    },
  };
}
