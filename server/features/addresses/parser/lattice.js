// Inference for a semi-Markov conditional random field. Scores are natural logarithms.
import { EDGE_STATE, STATES } from './states.js';

const STATE_COUNT = STATES.length;
const NEGLIGIBLE_LOG_RATIO = 20;

function createTable(rowCount, value) {
  return Array.from({ length: rowCount }, () => new Array(STATE_COUNT).fill(value));
}

function addLogs(first, second) {
  const [larger, smaller] = [Math.max(first, second), Math.min(first, second)];
  if (smaller === -Infinity || larger - smaller > NEGLIGIBLE_LOG_RATIO) return larger;
  return larger + Math.log1p(Math.exp(smaller - larger));
}

/** Returns log(matrix × exp(logVector)). */
function multiplyLogVector(matrix, logVector) {
  const maximum = Math.max(...logVector);
  if (maximum === -Infinity) return [...logVector];
  const vector = logVector.map((value) => Math.exp(value - maximum));
  return matrix.map((row) => {
    let sum = 0;
    for (let state = 0; state < STATE_COUNT; state += 1) sum += row[state] * vector[state];
    return maximum + Math.log(sum);
  });
}

/** Sums the scores of all labelings of the tokens before each boundary, by the state that ends or starts there. */
function runForwardPass({ spans, transitions }) {
  const matrix = STATES.map((_, to) => STATES.map((_, from) => Math.exp(transitions[from][to])));
  const ending = createTable(spans.length + 1, -Infinity);
  const starting = [];
  spans.forEach((scoresByLength, start) => {
    starting[start] =
      start === 0 ? transitions[EDGE_STATE] : multiplyLogVector(matrix, ending[start]);
    scoresByLength.forEach((scores, lengthIndex) => {
      const totals = ending[start + lengthIndex + 1];
      for (let state = 0; state < STATE_COUNT; state += 1) {
        totals[state] = addLogs(
          totals[state],
          starting[start][state] + scores[STATES[state].labelIndex],
        );
      }
    });
  });
  return { ending, starting };
}

/** Sums the scores of all labelings of the tokens after each boundary, by the state that ends or starts there. */
function runBackwardPass({ spans, transitions }) {
  const matrix = STATES.map((_, from) => STATES.map((_, to) => Math.exp(transitions[from][to])));
  const starting = createTable(spans.length, -Infinity);
  const ending = new Array(spans.length + 1);
  ending[spans.length] = STATES.map((_, state) => transitions[state][EDGE_STATE]);
  for (let start = spans.length - 1; start >= 0; start -= 1) {
    const totals = starting[start];
    spans[start].forEach((scores, lengthIndex) => {
      for (let state = 0; state < STATE_COUNT; state += 1) {
        totals[state] = addLogs(
          totals[state],
          scores[STATES[state].labelIndex] + ending[start + lengthIndex + 1][state],
        );
      }
    });
    ending[start] = multiplyLogVector(matrix, totals);
  }
  return { ending, starting };
}

/** Runs the forward-backward algorithm on the result of `scoreSpans`, for at least one token. */
export function buildLattice(scores) {
  const forward = runForwardPass(scores);
  const backward = runBackwardPass(scores);
  const logTotal = backward.starting[0]
    .map((score, state) => score + forward.starting[0][state])
    .reduce(addLogs);
  return { ...scores, forward, backward, logTotal };
}

/** Returns, for each label, the probability that tokens `start` to `end` (exclusive) are one span with that label. */
export function getLabelProbabilities({ spans, forward, backward, logTotal }, start, end) {
  const scores = spans[start][end - start - 1];
  const probabilities = scores.map(() => 0);
  STATES.forEach(({ labelIndex }, state) => {
    const logProbability =
      forward.starting[start][state] + scores[labelIndex] + backward.ending[end][state] - logTotal;
    if (logProbability > -NEGLIGIBLE_LOG_RATIO)
      probabilities[labelIndex] += Math.exp(logProbability);
  });
  return probabilities;
}

function findBestPredecessor(candidates, transitions, nextState) {
  let best = { previous: undefined, score: -Infinity };
  for (const candidate of candidates) {
    const score = candidate.score + transitions[candidate.state][nextState];
    if (score > best.score) best = { previous: candidate, score };
  }
  return best;
}

/** Returns the highest-scoring segmentation as `{ label, start, end }` spans (Viterbi algorithm). */
export function findBestSpans({ spans, transitions }) {
  const bestByEnd = createTable(spans.length + 1, { state: EDGE_STATE, score: -Infinity });
  bestByEnd[0] = [{ state: EDGE_STATE, score: 0 }];
  spans.forEach((scoresByLength, start) => {
    STATES.forEach(({ labelIndex }, state) => {
      const { previous, score: prefixScore } = findBestPredecessor(
        bestByEnd[start],
        transitions,
        state,
      );
      scoresByLength.forEach((scores, lengthIndex) => {
        const end = start + lengthIndex + 1;
        const score = prefixScore + scores[labelIndex];
        if (score > bestByEnd[end][state].score)
          bestByEnd[end][state] = { state, score, start, end, previous };
      });
    });
  });
  const path = [];
  let node = findBestPredecessor(bestByEnd[spans.length], transitions, EDGE_STATE).previous;
  for (; node.previous; node = node.previous)
    path.push({ label: STATES[node.state].label, start: node.start, end: node.end });
  return path.reverse();
}
