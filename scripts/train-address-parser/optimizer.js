// Maximizes the conditional likelihood of labeled examples with AdaGrad.
import { extractFeatures } from '../../server/features/addresses/parser/features.js';
import {
  buildLattice,
  getLabelProbabilities,
} from '../../server/features/addresses/parser/lattice.js';
import {
  getTransitionIndex,
  scoreSpans,
  SPAN_END_ROW_OFFSET,
  STORED_WEIGHT_SCALE,
  WEIGHT_COUNT,
} from '../../server/features/addresses/parser/spanScores.js';
import { EDGE_STATE, LABELS, STATES } from '../../server/features/addresses/parser/states.js';
import { randomizer } from './random.js';

const INITIAL_SQUARED_GRADIENT = 0.3;
const MIN_GRADIENT = 0.002;
const MIN_LOG_PROBABILITY = -10;
// Softmax-margin training: expected spans must win by this score, which spreads weight over redundant features.
const MARGIN = 1.5;
const DROPOUT_GROUP_COUNT = 6;

export function createOptimizer() {
  return {
    weights: new Float32Array(WEIGHT_COUNT),
    squaredGradients: new Float32Array(WEIGHT_COUNT).fill(INITIAL_SQUARED_GRADIENT),
    learningRate: 0,
  };
}

function updateWeight({ weights, squaredGradients, learningRate }, index, gradient) {
  squaredGradients[index] += gradient ** 2;
  weights[index] += (learningRate * gradient) / Math.sqrt(squaredGradients[index]);
}

function updateRows(optimizer, rows, labelGradients, rowOffset = 0) {
  labelGradients.forEach((gradient, label) => {
    if (Math.abs(gradient) < MIN_GRADIENT) return;
    for (const row of rows)
      updateWeight(optimizer, (row + rowOffset) * LABELS.length + label, gradient);
  });
}

/** A span's gradient is 1 if it is in the example, less its probability. Tokens and boundaries sum their spans'. */
function updateFeatureWeights(optimizer, { tokenRows, boundaryRows, spanRows }, lattice, spans) {
  const createGradients = () => boundaryRows.map(() => LABELS.map(() => 0));
  const [tokenGradients, startGradients, endGradients] = [
    createGradients(),
    createGradients(),
    createGradients(),
  ];
  spanRows.forEach((rowsByLength, start) => {
    const expectedSpan = spans.find((span) => span.start === start);
    rowsByLength.forEach((rows, lengthIndex) => {
      const end = start + lengthIndex + 1;
      const gradients = getLabelProbabilities(lattice, start, end).map(
        (probability) => -probability,
      );
      if (expectedSpan?.end === end) gradients[STATES[expectedSpan.state].labelIndex] += 1;
      updateRows(optimizer, rows, gradients);
      gradients.forEach((gradient, label) => {
        if (gradient === 0) return;
        startGradients[start][label] += gradient;
        endGradients[end][label] += gradient;
        for (let index = start; index < end; index += 1) tokenGradients[index][label] += gradient;
      });
    });
  });
  tokenRows.forEach((rows, index) => updateRows(optimizer, rows, tokenGradients[index]));
  boundaryRows.forEach((rows, index) => {
    updateRows(optimizer, rows, startGradients[index]);
    updateRows(optimizer, rows, endGradients[index], SPAN_END_ROW_OFFSET);
  });
}

function computeTransitionGradients({ forward, backward, transitions, logTotal }, spans) {
  const gradients = transitions.map((row) => row.map(() => 0));
  const subtractProbability = (from, to, surroundingScore) => {
    const logProbability = surroundingScore + transitions[from][to] - logTotal;
    if (logProbability > MIN_LOG_PROBABILITY) gradients[from][to] -= Math.exp(logProbability);
  };
  const tokenCount = spans.at(-1).end;
  for (let state = 0; state < STATES.length; state += 1) {
    subtractProbability(EDGE_STATE, state, backward.starting[0][state]);
    subtractProbability(state, EDGE_STATE, forward.ending[tokenCount][state]);
    for (let index = 1; index < tokenCount; index += 1) {
      if (
        forward.ending[index][state] + backward.ending[index][state] - logTotal <
        MIN_LOG_PROBABILITY
      )
        continue;
      for (let to = 0; to < STATES.length; to += 1)
        subtractProbability(state, to, forward.ending[index][state] + backward.starting[index][to]);
    }
  }
  const path = [EDGE_STATE, ...spans.map(({ state }) => state), EDGE_STATE];
  for (let index = 1; index < path.length; index += 1) gradients[path[index - 1]][path[index]] += 1;
  return gradients;
}

/** Removes one random group of feature rows, so that no label depends on a few memorized features. */
function applyDropout({ tokenRows, boundaryRows, spanRows }) {
  const droppedGroup = Math.floor(randomizer.next() * DROPOUT_GROUP_COUNT);
  const filterRows = (rows) => rows.filter((row) => row % DROPOUT_GROUP_COUNT !== droppedGroup);
  return {
    tokenRows: tokenRows.map(filterRows),
    boundaryRows: boundaryRows.map(filterRows),
    spanRows: spanRows.map((rowsByLength) => rowsByLength.map(filterRows)),
  };
}

/** Takes one gradient step. An example with a span that is not a candidate (too long, for instance) is skipped. */
export function trainOnExample(optimizer, { tokens, spans }) {
  if (tokens.length === 0) return;
  const features = applyDropout(extractFeatures(tokens));
  if (spans.some(({ start, end }) => end - start > features.spanRows[start].length)) return;
  const scores = scoreSpans({ weights: optimizer.weights, scale: 1 }, features);
  for (const { start, end, state } of spans) {
    const { label, labelIndex } = STATES[state];
    scores.spans[start][end - start - 1][labelIndex] -= label === 'other' ? MARGIN / 2 : MARGIN;
  }
  const lattice = buildLattice(scores);
  updateFeatureWeights(optimizer, features, lattice, spans);
  computeTransitionGradients(lattice, spans).forEach((row, from) => {
    row.forEach((gradient, to) => updateWeight(optimizer, getTransitionIndex(from, to), gradient));
  });
}

export function quantizeWeights({ weights }) {
  return Int8Array.from(weights, (weight) =>
    Math.max(-127, Math.min(127, Math.round(weight / STORED_WEIGHT_SCALE))),
  );
}
