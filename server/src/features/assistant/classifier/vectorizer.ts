import type { FeatureGroup } from './features.js';

/**
 * The non-zero TF-IDF `values` of a document, and the feature `indexes` that they belong to. One object for each
 * pair would take four times the memory in training.
 */
export interface SparseVector {
  indexes: number[];
  values: number[];
}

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
    const indexes: number[] = [];
    const values: number[] = [];
    let squaredNorm = 0;
    for (const gram of grams) {
      const feature = features.get(gram);
      const value = 1 + Math.log((1 + documentCount) / (1 + (feature?.documentCount ?? 1)));
      // Unseen grams count towards the norm, so unfamiliar text gets a short vector and a low confidence.
      squaredNorm += value * value;
      if (!feature) continue;
      indexes.push(feature.index);
      values.push(value);
    }
    const scale = weight / Math.sqrt(squaredNorm);
    return { indexes, values: values.map((value) => value * scale) };
  }

  return {
    addDocument(groups) {
      documentCount += 1;
      for (const { grams } of groups) grams.forEach(addGram);
    },
    getFeatureCount: () => features.size,
    toVector(groups) {
      const parts = groups.map(vectorizeGroup);
      return { indexes: parts.flatMap(({ indexes }) => indexes), values: parts.flatMap(({ values }) => values) };
    },
  };
}
