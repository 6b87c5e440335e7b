/** Runs in the page. Headless Chromium has no print dialog, so this records what it would show. */
function recordFramePrints() {
  window.printedUrls = [];
  function interceptPrint({ target: frame }) {
    if (!(frame instanceof HTMLIFrameElement)) return;
    frame.contentWindow.print = () => window.printedUrls.push(frame.src);
  }
  document.addEventListener('load', interceptPrint, { capture: true });
}

async function readOldestPrint() {
  const response = await fetch(window.printedUrls.shift());
  return new Uint8Array(await response.arrayBuffer());
}

/** Call before the page loads. `waitForPrintedPdf` resolves with each printed PDF in turn. */
export async function watchPrinting(page) {
  await page.addInitScript(recordFramePrints);
  return {
    async waitForPrintedPdf() {
      await page.waitForFunction(() => window.printedUrls.length > 0);
      return Buffer.from(await page.evaluate(readOldestPrint));
    },
  };
}
