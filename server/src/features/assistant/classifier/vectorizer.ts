import type { FeatureGroup } from './features.js';

/** The non-zero TF-IDF values of a document, each with its feature's index. */
export type SparseVector = { index: number; value: number }[];

interface Vectorizer {
  addDocument(groups: FeatureGroup[]): void;
  getFeatureCount(): number;
  toVector(groups: FeatureGroup[]): SparseVector;
}

/** Add every training document before calling `toVector`. */
export function createVectorizer(): Vectorizer {
  const features = new Map<string, { index: number; documentCount: number }>();
  let documentCount = 0;

  function addGram(gram: string): void {
    const feature = features.get(gram);
    if (feature) feature.documentCount += 1;
    else features.set(gram, { index: features.size, documentCount: 1 });
  }

  function vectorizeGroup({ grams, weight }: FeatureGroup): SparseVector {
    const vector: SparseVector = [];
    let squaredNorm = 0;
    for (const gram of grams) {
      const feature = features.get(gram);
      const value = 1 + Math.log((1 + documentCount) / (1 + (feature?.documentCount ?? 1)));
      // Unseen grams count towards the norm, so unfamiliar text gets a short vector and a low confidence.
      squaredNorm += value * value;
      if (feature) vector.push({ index: feature.index, value });
    }
    for (const entry of vector) entry.value *= weight / Math.sqrt(squaredNorm);
    return vector;
  }

  return {
    addDocument(groups) {
      documentCount += 1;
      for (const { grams } of groups) grams.forEach(addGram);
    },
    getFeatureCount: () => features.size,
    toVector(groups) {
      const vector: SparseVector = [];
      for (const group of groups) vector.push(...vectorizeGroup(group));
      return vector;
    },
  };
}
