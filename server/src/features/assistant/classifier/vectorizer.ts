import type { FeatureGroups } from './features.js';

/** A sparse TF-IDF vector: `values[n]` belongs to the feature `indexes[n]`. */
export interface SparseVector {
  indexes: number[];
  values: number[];
}

interface Vectorizer {
  addDocument(groups: FeatureGroups): void;
  getFeatureCount(): number;
  toVector(groups: FeatureGroups): SparseVector;
}

/** Add every training document before calling `toVector`. */
export function createVectorizer(): Vectorizer {
  const features = new Map<string, { index: number; documentCount: number }>();
  let documentCount = 0;
  const getInverseFrequency = (gram: string): number =>
    1 + Math.log((1 + documentCount) / (1 + (features.get(gram)?.documentCount ?? 1)));

  return {
    addDocument(groups) {
      documentCount += 1;
      for (const gram of groups.flat()) {
        const feature = features.get(gram) ?? { index: features.size, documentCount: 0 };
        feature.documentCount += 1;
        features.set(gram, feature);
      }
    },
    getFeatureCount: () => features.size,
    toVector(groups) {
      const vector: SparseVector = { indexes: [], values: [] };
      for (const grams of groups) {
        // Unseen grams count towards the norm, so unfamiliar text gets a short vector and a low confidence.
        const norm = Math.hypot(...grams.map(getInverseFrequency));
        for (const gram of grams) {
          const feature = features.get(gram);
          if (!feature) continue;
          vector.indexes.push(feature.index);
          vector.values.push(getInverseFrequency(gram) / norm);
        }
      }
      return vector;
    },
  };
}
