import { readFileSync } from 'node:fs';
import path from 'node:path';

// Vendors' OpenAPI files and public data sets, which this repository does not redistribute.
const directory = process.env.REFERENCE_DATA_DIRECTORY;

/** Options for a node:test `test` or `describe` that needs the reference data. */
export const REQUIRES_REFERENCE_DATA = {
  skip: !directory && 'REFERENCE_DATA_DIRECTORY is not set',
};

export function readReferenceFile(relativePath) {
  return readFileSync(path.join(directory, relativePath), 'utf8');
}
