/** @returns {import('../../../services/printing').Printing} */
export function createFakePrinting() {
  return { printPdf: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) };
}
