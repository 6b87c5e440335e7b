import { queryRow, queryRows } from '../../db/queries.js';

/** Returns the carrier's PDFs in the order of `labelIds`. */
export async function findPdfs(database, labelIds) {
  const rows = await queryRows(
    database,
    'select pdf from label_documents where label_id = any($1) order by array_position($1, label_id)',
    [labelIds],
  );
  return rows.map((row) => row.pdf);
}

/** Returns the `label_documents` row, or null. */
export function findDocuments(database, labelId) {
  return queryRow(database, 'select * from label_documents where label_id = $1', [labelId]);
}

export async function storePreview(database, { labelId, previewPng }) {
  await database.query('update label_documents set preview_png = $2 where label_id = $1', [
    labelId,
    previewPng,
  ]);
}
