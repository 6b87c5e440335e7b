import { extractFeatures } from './features.js';
import { buildLattice, findBestSpans, getLabelProbabilities } from './lattice.js';
import { scoreSpans } from './spanScores.js';
import { LABELS } from './states.js';

/** Returns, by label, the number of spans that the model expects over all segmentations. */
function countExpectedSpans(lattice) {
  const counts = LABELS.map(() => 0);
  lattice.spans.forEach((scoresByLength, start) => {
    for (let end = start + 1; end <= start + scoresByLength.length; end += 1) {
      getLabelProbabilities(lattice, start, end).forEach((probability, labelIndex) => {
        counts[labelIndex] += probability;
      });
    }
  });
  return Object.fromEntries(LABELS.map((label, labelIndex) => [label, counts[labelIndex]]));
}

/** Runs the model on at least one token. Each span is `{ label, start, end, probability }`, in token indexes. */
export function labelSpans(model, tokens) {
  const lattice = buildLattice(scoreSpans(model, extractFeatures(tokens)));
  const spans = findBestSpans(lattice)
    .filter(({ label }) => label !== 'other')
    .map((span) => ({
      ...span,
      probability: getLabelProbabilities(lattice, span.start, span.end)[LABELS.indexOf(span.label)],
    }));
  return { spans, expectedCounts: countExpectedSpans(lattice) };
}
