import { mapInBatches } from './batches.js';
import { createSeededGenerator, shuffleItems, type RandomGenerator } from './random.js';
import type { SparseVector } from './vectorizer.js';

const EPOCH_COUNT = 4;
const INITIAL_LEARNING_RATE = 2;
/** The share of an example's features that each step leaves out, so that no label depends on a single word. */
const DROPOUT_RATE = 0.3;
/** Subtracted from the correct label's score in training, so that it learns to lead similar labels by this much. */
const SCORE_MARGIN = 2;
/** A label whose error on an example is below this is not updated, which skips most of the work. */
const MIN_GRADIENT = 0.01;

interface TrainingRow {
  labelIndex: number;
  vector: SparseVector;
}

interface LabelGradient {
  label: number;
  gradient: number;
}

/** `values` has one row of `labelCount` weights for each feature. */
interface WeightMatrix {
  values: Float32Array;
  labelCount: number;
}

function computeScores({ values, labelCount }: WeightMatrix, vector: SparseVector): Float64Array {
  const scores = new Float64Array(labelCount);
  vector.indexes.forEach((index, position) => {
    const value = vector.values[position] ?? 0;
    const rowStart = index * labelCount;
    for (let label = 0; label < labelCount; label += 1) {
      scores[label] = (scores[label] ?? 0) + value * (values[rowStart + label] ?? 0);
    }
  });
  return scores;
}

function computeSoftmax(scores: Float64Array): number[] {
  const exponentials: number[] = [];
  for (const score of scores) exponentials.push(Math.exp(score));
  const total = exponentials.reduce((sum, value) => sum + value);
  return exponentials.map((value) => value / total);
}

/** Returns the probability of each label, by its index. */
export function computeProbabilities(weights: WeightMatrix, vector: SparseVector): number[] {
  return computeSoftmax(computeScores(weights, vector));
}

function applyDropout({ indexes, values }: SparseVector, getRandom: RandomGenerator): SparseVector {
  const isKept = indexes.map(() => getRandom() > DROPOUT_RATE);
  return {
    indexes: indexes.filter((_, position) => isKept[position]),
    values: values.filter((_, position) => isKept[position]).map((value) => value / (1 - DROPOUT_RATE)),
  };
}

function computeGradients(weights: WeightMatrix, { labelIndex, vector }: TrainingRow): LabelGradient[] {
  const scores = computeScores(weights, vector);
  scores[labelIndex] = (scores[labelIndex] ?? 0) - SCORE_MARGIN;
  const gradients: LabelGradient[] = [];
  computeSoftmax(scores).forEach((probability, label) => {
    const gradient = probability - (label === labelIndex ? 1 : 0);
    if (Math.abs(gradient) >= MIN_GRADIENT) gradients.push({ label, gradient });
  });
  return gradients;
}

function updateWeights(weights: WeightMatrix, row: TrainingRow, learningRate: number): void {
  const { values, labelCount } = weights;
  const gradients = computeGradients(weights, row);
  row.vector.indexes.forEach((index, position) => {
    const value = row.vector.values[position] ?? 0;
    for (const { label, gradient } of gradients) {
      const cell = index * labelCount + label;
      values[cell] = (values[cell] ?? 0) - learningRate * gradient * value;
    }
  });
}

/** Fits multinomial logistic regression by stochastic gradient descent, without blocking the event loop. */
export async function fitWeights(rows: TrainingRow[], featureCount: number, labelCount: number): Promise<WeightMatrix> {
  const weights = { values: new Float32Array(featureCount * labelCount), labelCount };
  const getRandom = createSeededGenerator();
  const stepCount = EPOCH_COUNT * rows.length;
  let step = 0;
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    await mapInBatches(shuffleItems(rows, getRandom), ({ labelIndex, vector }) => {
      // The rate falls to zero, so that the last examples do not outweigh the earlier ones.
      const learningRate = INITIAL_LEARNING_RATE * (1 - step / stepCount);
      updateWeights(weights, { labelIndex, vector: applyDropout(vector, getRandom) }, learningRate);
      step += 1;
    });
  }
  return weights;
}
