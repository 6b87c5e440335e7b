import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const CASE_SETS = ['us-public', 'intl-public', 'paste'];
const FOLD_COUNT = 3;

/** Reads every `{ text, expected }` case, with its set's name and a fold that depends only on its text. */
export function readCases(casesDirectory) {
  return CASE_SETS.flatMap((setName) => {
    const lines = readFileSync(path.join(casesDirectory, `${setName}.jsonl`), 'utf8')
      .trim()
      .split('\n');
    return lines.map((line) => {
      const { text, expected } = JSON.parse(line);
      return {
        text,
        expected,
        setName,
        fold: createHash('sha256').update(text).digest().readUInt32BE(0) % FOLD_COUNT,
      };
    });
  });
}

/** Parses each case and adds its `address`, `uncertain`, `wrongFields` and `durationMs`. */
export async function evaluateCases(parseAddress, cases, casesDirectory) {
  const scorer = await import(pathToFileURL(path.resolve(casesDirectory, 'score.mjs')));
  return cases.map((testCase) => {
    const startTime = performance.now();
    const { address, uncertain } = parseAddress(testCase.text);
    const durationMs = performance.now() - startTime;
    return {
      ...testCase,
      address,
      uncertain,
      durationMs,
      wrongFields: scorer.wrongFields(testCase.expected, address),
    };
  });
}

/** Returns one row per case set. A case is "flagged" when it has an uncertain field. */
export function summarizeResults(results) {
  return CASE_SETS.map((setName) => {
    const setResults = results.filter((result) => result.setName === setName);
    const correct = setResults.filter((result) => result.wrongFields.length === 0);
    const countFlagged = (subset) => subset.filter((result) => result.uncertain.length > 0).length;
    return {
      set: setName,
      cases: setResults.length,
      correct: correct.length,
      accuracy: Number((correct.length / setResults.length).toFixed(4)),
      correctButFlagged: countFlagged(correct),
      wrongAndFlagged: countFlagged(setResults) - countFlagged(correct),
    };
  });
}
