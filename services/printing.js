import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

// iOS rejects with this code when the user closes the print sheet without printing.
const PRINT_CANCELED_CODE = 'ERR_PRINT_INCOMPLETE';

/**
 * @typedef {object} Printing Each call takes a PDF from the cache, and resolves on cancel too.
 * @property {(file: {uri: string, fileName: string}) => Promise<void>} printPdf
 * @property {(file: {uri: string, fileName: string}) => Promise<void>} sharePdf
 */

/** @returns {Printing} */
export function createPrinting() {
  return {
    async printPdf({ uri }) {
      try {
        await Print.printAsync({ uri });
      } catch (error) {
        if (error.code !== PRINT_CANCELED_CODE) throw error;
      }
    },

    sharePdf: ({ uri }) =>
      Sharing.shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  };
}
