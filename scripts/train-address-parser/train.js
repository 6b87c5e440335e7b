// Usage: node train.js CASES_DIRECTORY [--steps COUNT] [--hold-out FOLD]
// Trains on every case and writes the weights. With --hold-out, reports accuracy on that fold and writes nothing.
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { gzipSync } from 'node:zlib';
import { createParser } from '../../server/features/addresses/parser/createParser.js';
import { WEIGHTS_URL } from '../../server/features/addresses/parser/modelFiles.js';
import { evaluateCases, readCases, summarizeResults } from './cases.js';
import { trainModel } from './trainModel.js';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { steps: { type: 'string', default: '200000' }, 'hold-out': { type: 'string' } },
});
const [casesDirectory] = positionals;
if (!casesDirectory) {
  console.error('Usage: node train.js CASES_DIRECTORY [--steps COUNT] [--hold-out 0|1|2]');
  process.exit(2);
}

const cases = readCases(casesDirectory);
const isHeldOut = ({ fold }) => String(fold) === options['hold-out'];
const model = trainModel(
  cases.filter((testCase) => !isHeldOut(testCase)),
  Number(options.steps),
);

if (options['hold-out'] === undefined) {
  writeFileSync(WEIGHTS_URL, gzipSync(model.weights, { level: 9 }));
  console.log(`Wrote ${model.weights.length} weights.`);
} else {
  console.table(
    summarizeResults(
      await evaluateCases(createParser(model), cases.filter(isHeldOut), casesDirectory),
    ),
  );
}
