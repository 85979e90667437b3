import { mapInBatches } from './batches.js';
import type { FeatureGroups } from './features.js';
import { createVectorizer, type SparseVector } from './vectorizer.js';

const EPOCH_COUNT = 4;
const INITIAL_LEARNING_RATE = 2;
/** A label whose error on an example is below this is not updated, which halves the training time. */
const MIN_GRADIENT = 0.002;

interface LabelledExample {
  label: string;
  features: FeatureGroups;
}

export interface Prediction {
  label: string;
  probability: number;
}

/** Returns every label with its probability, the most probable first. */
type Classifier = (features: FeatureGroups) => Prediction[];

/** A repeatable shuffle, so that every server process trains the same model. */
function shuffleWithSeed<Item>(items: Item[], seed: number): Item[] {
  let state = seed + 1;
  const getNextRandom = (): number => (state = (state * 48_271) % 2_147_483_647);
  return items
    .map((item) => ({ item, sortKey: getNextRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** `weights` has one row of `labelCount` values for each feature. */
function computeProbabilities(weights: Float32Array, labelCount: number, vector: SparseVector): Float64Array {
  const scores = new Float64Array(labelCount);
  vector.indexes.forEach((featureIndex, position) => {
    const value = vector.values[position] ?? 0;
    const rowStart = featureIndex * labelCount;
    for (let label = 0; label < labelCount; label += 1) {
      scores[label] = (scores[label] ?? 0) + value * (weights[rowStart + label] ?? 0);
    }
  });
  const exponentials = scores.map(Math.exp);
  const total = exponentials.reduce((sum, value) => sum + value);
  return exponentials.map((value) => value / total);
}

/** Trains multinomial logistic regression over TF-IDF features by stochastic gradient descent, without blocking. */
export async function trainClassifier(examples: LabelledExample[]): Promise<Classifier> {
  const labels = [...new Set(examples.map(({ label }) => label))];
  const vectorizer = createVectorizer();
  await mapInBatches(examples, ({ features }) => vectorizer.addDocument(features));
  const rows = await mapInBatches(examples, ({ label, features }) => ({
    labelIndex: labels.indexOf(label),
    vector: vectorizer.toVector(features),
  }));
  const weights = await fitWeights(rows, vectorizer.getFeatureCount(), labels.length);

  return (features) => {
    const probabilities = computeProbabilities(weights, labels.length, vectorizer.toVector(features));
    return labels
      .map((label, index) => ({ label, probability: probabilities[index] ?? 0 }))
      .sort((first, second) => second.probability - first.probability);
  };
}

interface TrainingRow {
  labelIndex: number;
  vector: SparseVector;
}

async function fitWeights(rows: TrainingRow[], featureCount: number, labelCount: number): Promise<Float32Array> {
  const weights = new Float32Array(featureCount * labelCount);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    await mapInBatches(shuffleWithSeed(rows, epoch), ({ labelIndex, vector }) => {
      computeProbabilities(weights, labelCount, vector).forEach((probability, label) => {
        const gradient = probability - (label === labelIndex ? 1 : 0);
        if (Math.abs(gradient) < MIN_GRADIENT) return;
        for (let position = 0; position < vector.indexes.length; position += 1) {
          const cell = (vector.indexes[position] ?? 0) * labelCount + label;
          weights[cell] = (weights[cell] ?? 0) - learningRate * gradient * (vector.values[position] ?? 0);
        }
      });
    });
  }
  return weights;
}
