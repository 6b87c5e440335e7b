import { createParser } from './createParser.js';
import { readModelFile, WEIGHTS_URL } from './modelFiles.js';
import { STORED_WEIGHT_SCALE } from './spanScores.js';

/**
 * Finds the recipient in pasted text. `address` always has all ten fields, with '' for an absent one, and all are ''
 * when the text holds no address. `uncertain` names the fields that the user should check.
 * @type {(text: string) => { address: Record<string, string>, uncertain: string[] }}
 */
export const parseAddress = createParser({
  weights: new Int8Array(readModelFile(WEIGHTS_URL)),
  scale: STORED_WEIGHT_SCALE,
});
