import { describe, expect, it } from 'vitest';

import { mapInBatches } from './batches.js';
import { trainClassifier } from './classifier.js';
import { listFeatures, parseConcepts } from './features.js';
import { createSpellChecker } from './spelling.js';

const EXAMPLES = {
  points: ['how many points do i have', 'show my points', 'what are my total points'],
  meeting: ['when is the next meeting', 'where do we meet', 'meeting time'],
  profile: ['edit my profile', 'change my photo', 'update my details'],
};
const lexicon = { concepts: parseConcepts(['*points: points score']), isKnownWord: () => true };
const toFeatures = (text) => listFeatures(text.split(' '), lexicon);

async function trainOnExamples() {
  const examples = Object.entries(EXAMPLES).flatMap(([label, texts]) =>
    texts.map((text) => ({ label, listFeatures: () => toFeatures(text) })),
  );
  const classifier = await trainClassifier(examples);
  return (text) => classifier(toFeatures(text));
}

const classify = await trainOnExamples();

describe('the classifier', () => {
  it.each([
    ['a new phrasing', 'what time is the meeting', 'meeting'],
    ['another inflection', 'editing profiles', 'profile'],
    ['a typo, by its character grams', 'profle', 'profile'],
    ['a word that no example has, by its concept', 'score', 'points'],
  ])('recognises %s', (_description, text, label) => {
    expect(classify(text)[0].label).toBe(label);
  });

  it('gives probabilities that add up to 1', () => {
    expect(classify('my points').reduce((sum, { probability }) => sum + probability, 0)).toBeCloseTo(1);
  });

  it('is less confident when unfamiliar words surround the familiar ones', () => {
    expect(classify('meeting zebras under volcanic glaciers')[0].probability).toBeLessThan(
      classify('meeting')[0].probability,
    );
  });

  it('trains the same model every time', async () => {
    expect((await trainOnExamples())('my photo')).toEqual(classify('my photo'));
  });

  it('lets other work run between batches', async () => {
    let hasOtherWorkRun = false;
    setImmediate(() => (hasOtherWorkRun = true));

    const observations = await mapInBatches(Array.from({ length: 500 }), () => hasOtherWorkRun);

    expect([observations[0], observations.at(-1)]).toEqual([false, true]);
  });
});

describe('the spell checker', () => {
  const corpus = ['points', 'points', 'referral', 'roster', 'roster', 'attendance'];
  const { correctWord } = createSpellChecker(corpus, new Set(['router', 'attend']));

  it.each([
    ['poitns', 'points'],
    ['ponts', 'points'],
    ['refferal', 'referral'],
    ['attendence', 'attendance'],
  ])('corrects %s to %s', (typo, expected) => {
    expect(correctWord(typo)).toBe(expected);
  });

  it('keeps an English word that is one edit from a known word', () => {
    expect(correctWord('router')).toBe('router');
  });
});
