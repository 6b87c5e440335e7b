import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

/** @type {{hs_code: string, description: string, keywords: string}[]} Six-digit HS 2022 codes. */
export const CUSTOMS_CATALOG = parse(
  readFileSync(new URL('./customsCatalog.csv', import.meta.url)),
  {
    columns: true,
  },
);
