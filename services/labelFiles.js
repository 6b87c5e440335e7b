import { PAPER_SIZES } from '@parcelwren/rules/paper';

/**
 * Reads one user's label PDFs and images from the cache, downloading those that are missing.
 * Each getter resolves with `{uri, fileName}`.
 */
export function createLabelFiles({ api, pdfCache }, userId) {
  async function getFile(labelId, fileName, download) {
    const key = { userId, labelId, fileName };
    const cachedUri = await pdfCache.findUri(key);
    if (cachedUri) return { uri: cachedUri, fileName };
    const bytes = await download();
    // A concurrent download may have saved the file, and the print sheet may be reading it.
    const uri = (await pdfCache.findUri(key)) ?? (await pdfCache.saveFile(key, bytes));
    return { uri, fileName };
  }

  function getPdf(labelId, paper, signal) {
    const fileName = `shipping-label-${labelId.slice(0, 8)}-${paper}.pdf`;
    return getFile(labelId, fileName, () => api.getLabelPdf(labelId, paper, signal));
  }

  /** The QR code of a Label Broker label, or else the preview. */
  function getImage(label, signal) {
    const imageKind = label.label_broker_id ? 'qr' : 'preview';
    return getFile(label.id, `${imageKind}.png`, () =>
      api.getLabelImage(label.id, imageKind, signal),
    );
  }

  return {
    getPdf,
    getImage,

    /** Always downloaded, because any of its labels may have been withdrawn. */
    async getMergedPdf(labelIds, paper) {
      const key = { userId, labelId: labelIds[0], fileName: `shipping-labels-${paper}.pdf` };
      const uri = await pdfCache.saveFile(key, await api.getMergedPdf(labelIds, paper));
      return { uri, fileName: key.fileName };
    },

    /** Caches everything that mailing `label` needs without a network. */
    async prefetchLabel(label, signal) {
      await Promise.all(PAPER_SIZES.map((paper) => getPdf(label.id, paper, signal)));
      if (label.label_broker_id) await getImage(label, signal);
    },

    retainLabels: (labelIds) => pdfCache.retainLabels(userId, labelIds),
  };
}
