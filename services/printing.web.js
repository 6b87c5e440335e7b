function appendHiddenFrame({ uri, fileName }) {
  return new Promise((resolve) => {
    const frame = Object.assign(document.createElement('iframe'), {
      src: uri,
      title: fileName,
      onload: () => resolve(frame),
    });
    // Some browsers do not start their PDF viewer in a frame with display: none.
    frame.style.cssText = 'position: fixed; width: 1px; height: 1px; visibility: hidden';
    document.body.append(frame);
  });
}

function downloadFile({ uri, fileName }) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

/**
 * On the web, expo-print prints the app's own page and expo-sharing cannot share a file.
 *
 * @returns {import('./printing').Printing}
 */
export function createPrinting() {
  // Kept until the next print, because removing the frame closes its print dialog.
  let printFrame = null;

  return {
    async printPdf(file) {
      // Without a PDF viewer, as in Chrome for Android, the frame never loads.
      if (navigator.pdfViewerEnabled === false) {
        downloadFile(file);
        return;
      }
      printFrame?.remove();
      printFrame = await appendHiddenFrame(file);
      printFrame.contentWindow.print();
    },

    sharePdf: async (file) => downloadFile(file),
  };
}
