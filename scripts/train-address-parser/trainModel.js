import { STORED_WEIGHT_SCALE } from '../../server/features/addresses/parser/spanScores.js';
import { alignCase } from './alignCase.js';
import { createExample, transformText } from './markup.js';
import { createOptimizer, quantizeWeights, trainOnExample } from './optimizer.js';
import { sampleBoolean, sampleItem, sampleWeighted } from './random.js';
import {
  synthesizeListing,
  synthesizeMapExport,
  synthesizePaste,
  synthesizeRelocatedListing,
} from './synthesize.js';

const INITIAL_LEARNING_RATE = 0.15;

function perturbCase(markup) {
  const punctuated = sampleBoolean(0.2) ? markup.replaceAll(', ', ' ') : markup;
  return sampleBoolean(0.25)
    ? transformText(
        punctuated,
        sampleItem([(text) => text.toLowerCase(), (text) => text.toUpperCase()]),
      )
    : punctuated;
}

/** Trains on `stepCount` examples, most of them newly generated, and returns `{ weights, scale }`. */
export function trainModel(cases, stepCount) {
  const alignedCases = cases.map(alignCase).filter(Boolean);
  const publicAddresses = cases
    .filter(({ setName, expected }) => setName === 'us-public' && expected.name === '')
    .map(alignCase)
    .filter(Boolean);
  const sources = [
    { weight: 60, value: () => synthesizePaste(publicAddresses) },
    { weight: 20, value: synthesizeListing },
    { weight: 4, value: () => synthesizeRelocatedListing(publicAddresses) },
    { weight: 8, value: synthesizeMapExport },
    { weight: 8, value: () => perturbCase(sampleItem(alignedCases)) },
  ];
  const optimizer = createOptimizer();
  for (let step = 0; step < stepCount; step += 1) {
    optimizer.learningRate = INITIAL_LEARNING_RATE * Math.min(1, 2 * (1 - step / stepCount));
    const sampleMarkup = sampleWeighted(sources);
    trainOnExample(optimizer, createExample(sampleMarkup()));
  }
  return { weights: quantizeWeights(optimizer), scale: STORED_WEIGHT_SCALE };
}
