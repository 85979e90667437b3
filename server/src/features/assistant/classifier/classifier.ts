import { mapInBatches } from './batches.js';
import type { FeatureGroup } from './features.js';
import { computeProbabilities, fitWeights } from './regression.js';
import { createVectorizer } from './vectorizer.js';

interface LabelledExample {
  label: string;
  /** A function, because keeping every example's features during training would double the heap. */
  listFeatures(): FeatureGroup[];
}

export interface Prediction {
  label: string;
  probability: number;
}

/** Returns every label with its probability, the most probable first. */
type Classifier = (features: FeatureGroup[]) => Prediction[];

export async function trainClassifier(examples: LabelledExample[]): Promise<Classifier> {
  const labels = [...new Set(examples.map(({ label }) => label))];
  const vectorizer = createVectorizer();
  await mapInBatches(examples, ({ listFeatures }) => vectorizer.addDocument(listFeatures()));
  const rows = await mapInBatches(examples, ({ label, listFeatures }) => ({
    labelIndex: labels.indexOf(label),
    vector: vectorizer.toVector(listFeatures()),
  }));
  const weights = await fitWeights(rows, vectorizer.getFeatureCount(), labels.length);

  return (features) => {
    const probabilities = computeProbabilities(weights, vectorizer.toVector(features));
    return labels
      .map((label, index) => ({ label, probability: probabilities[index] ?? 0 }))
      .sort((first, second) => second.probability - first.probability);
  };
}
