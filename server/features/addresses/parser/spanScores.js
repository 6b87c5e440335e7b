import { FEATURE_ROW_COUNT } from './features.js';
import { LABELS, STATES } from './states.js';

// The weight table holds one row of label weights per feature, then the state transitions. A boundary feature uses
// its row for the span that starts there, and the following row for the span that ends there.
export const SPAN_END_ROW_OFFSET = 1;
const TRANSITION_OFFSET = (FEATURE_ROW_COUNT + SPAN_END_ROW_OFFSET) * LABELS.length;
export const WEIGHT_COUNT = TRANSITION_OFFSET + (STATES.length + 1) ** 2;

/** Stored weights are 8-bit integers in units of this value. */
export const STORED_WEIGHT_SCALE = 1 / 24;

export function getTransitionIndex(fromState, toState) {
  return TRANSITION_OFFSET + fromState * (STATES.length + 1) + toState;
}

function addRows(scores, weights, rows, rowOffset = 0) {
  for (const row of rows) {
    const offset = (row + rowOffset) * LABELS.length;
    for (let label = 0; label < LABELS.length; label += 1) scores[label] += weights[offset + label];
  }
  return scores;
}

function createScores() {
  return LABELS.map(() => 0);
}

/**
 * Scores every candidate span under every label.
 * @param {{ weights: Int8Array | Float32Array, scale: number }} model
 * @returns {{ spans: number[][][], transitions: number[][] }} `spans[start][length - 1][label]`, `transitions[from][to]`
 */
export function scoreSpans({ weights, scale }, { tokenRows, boundaryRows, spanRows }) {
  const tokenScores = tokenRows.map((rows) => addRows(createScores(), weights, rows));
  const endScores = boundaryRows.map((rows) =>
    addRows(createScores(), weights, rows, SPAN_END_ROW_OFFSET),
  );
  const spans = spanRows.map((rowsByLength, start) => {
    const prefixScores = addRows(createScores(), weights, boundaryRows[start]);
    return rowsByLength.map((rows, lengthIndex) => {
      const last = start + lengthIndex;
      const scores = addRows(createScores(), weights, rows);
      for (let label = 0; label < LABELS.length; label += 1) {
        prefixScores[label] += tokenScores[last][label];
        scores[label] = (scores[label] + prefixScores[label] + endScores[last + 1][label]) * scale;
      }
      // Unlabeled text is one span per token, so that it has exactly one segmentation.
      if (lengthIndex > 0) scores[LABELS.indexOf('other')] = -Infinity;
      return scores;
    });
  });
  const stateIndexes = [...Array(STATES.length + 1).keys()];
  const transitions = stateIndexes.map((from) =>
    stateIndexes.map((to) => weights[getTransitionIndex(from, to)] * scale),
  );
  return { spans, transitions };
}
