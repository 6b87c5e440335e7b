import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import once from 'lodash/once.js';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const PRINTER_DPI = 203;
const POINTS_PER_INCH = 72;

const loadPdfium = once(() => PDFiumLibrary.init());

// Without `wasmBinary`, zxing-wasm downloads its WebAssembly from a CDN.
const loadZxing = once(async () => {
  const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmPath) } });
});

/**
 * Returns each barcode's text as a scanner reports it. For a domestic label that is "420", the
 * ZIP Code, the separator 0x1D and the tracking number.
 *
 * @param {Buffer | {data: Uint8Array, width: number, height: number}} image A PNG or RGBA pixels.
 */
export async function decodeImageBarcodes(image) {
  await loadZxing();
  const results = await readBarcodes(image, { formats: ['Code128', 'QRCode'], textMode: 'Plain' });
  return results.map((result) => result.text);
}

/** Rasterizes every page at PRINTER_DPI and returns the text of its barcodes, in page order. */
export async function decodePdfBarcodes(pdfBuffer) {
  const document = await (await loadPdfium()).loadDocument(pdfBuffer);
  try {
    const texts = [];
    for (const page of document.pages()) {
      const bitmap = await page.render({ scale: PRINTER_DPI / POINTS_PER_INCH, render: 'bitmap' });
      texts.push(...(await decodeImageBarcodes(bitmap)));
    }
    return texts;
  } finally {
    document.destroy();
  }
}
