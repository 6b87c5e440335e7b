import { ApiError, NotFoundError } from '../../http/errors.js';
import { findDocuments, findPdfs, storePreview } from './documentQueries.js';
import { findLabelRows } from './labelQueries.js';
import { LABEL_NOT_FOUND_MESSAGE } from './labels.js';
import { isDocumentAvailable } from './labelViews.js';
import { composePdf, renderPreview } from './rendering/index.js';

/** @param {string[]} labelIds Distinct. */
async function assertPrintable(database, user, labelIds) {
  const rows = await findLabelRows(database, labelIds);
  const labels = rows.filter((row) => row.user_id === user.id);
  if (labels.length < labelIds.length) throw new NotFoundError(LABEL_NOT_FOUND_MESSAGE);
  if (labels.some((label) => label.tracking_number === null)) {
    throw new ApiError(409, 'label_not_purchased', 'A label can be printed once it’s bought.');
  }
  if (!labels.every(isDocumentAvailable)) {
    const message =
      'A label can’t be printed after a refund request, or once its address is erased.';
    throw new ApiError(409, 'label_withdrawn', message);
  }
}

/** Returns one PDF with every page of each label, in the order of `labelIds`. */
export async function getLabelsPdf({ pool }, user, { labelIds, paper }) {
  await assertPrintable(pool, user, labelIds);
  const pdfs = await findPdfs(pool, labelIds);
  return pdfs.length === 1 && paper === '4x6' ? pdfs[0] : composePdf({ pdfs, paper });
}

/** Returns the preview PNG, rendering and storing it on first use; null if the label is deleted. */
export async function renderLabelPreview({ pool }, { labelId }) {
  const documents = await findDocuments(pool, labelId);
  if (!documents) return null;
  if (documents.preview_png) return documents.preview_png;
  const previewPng = await renderPreview(documents.pdf);
  await storePreview(pool, { labelId, previewPng });
  return previewPng;
}

export async function getLabelPreview(context, user, labelId) {
  await assertPrintable(context.pool, user, [labelId]);
  return renderLabelPreview(context, { labelId });
}

export async function getLabelQrCode({ pool }, user, labelId) {
  await assertPrintable(pool, user, [labelId]);
  const documents = await findDocuments(pool, labelId);
  if (!documents?.qr_png) throw new NotFoundError('This label has no QR code.');
  return documents.qr_png;
}
