import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { CUSTOMS_CATALOG } from '../../server/features/shipments/customsCatalog.js';
import { readReferenceFile, REQUIRES_REFERENCE_DATA } from '../support/referenceData.js';

test('every catalog code is a Harmonized System subheading', REQUIRES_REFERENCE_DATA, () => {
  const rows = parse(readReferenceFile('hs-codes/harmonized-system.csv'), { columns: true });
  const knownCodes = new Set(rows.map((row) => row.hscode));
  assert.deepEqual(
    CUSTOMS_CATALOG.filter((entry) => !knownCodes.has(entry.hs_code)),
    [],
  );
});
