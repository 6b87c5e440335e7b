import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

// Written by scripts/train-address-parser.
export const LEXICON_URL = new URL('model/lexicon.bin.gz', import.meta.url);
export const PLACES_URL = new URL('model/places.json.gz', import.meta.url);
export const WEIGHTS_URL = new URL('model/weights.bin.gz', import.meta.url);

/** Returns the decompressed content of a model file as an ArrayBuffer. */
export function readModelFile(url) {
  return new Uint8Array(gunzipSync(readFileSync(url))).buffer;
}
