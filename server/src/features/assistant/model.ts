import { mapInBatches } from './classifier/batches.js';
import { trainClassifier, type Prediction } from './classifier/classifier.js';
import { hasDomainConcept, listFeatures, parseConcepts } from './classifier/features.js';
import { createSpellChecker } from './classifier/spelling.js';
import { readDataFile, splitLines } from './dataFiles.js';
import { loadGlossary } from './entities/glossary.js';
import { PRONOUNS } from './entities/names.js';
import { maskGlossaryPhrases, maskValues, type Vocabulary } from './entities/parseMessage.js';
import { isPlaceholder } from './entities/words.js';
import { FOLLOW_UP_WORDS } from './followUps/ellipsis.js';
import { loadIntents, type Intent } from './intents.js';

const OPEN_ENTITY_PATTERN = /\{(?:member|trade)\}/;
const MAX_TERSE_WORDS = 2;

export interface Model extends Vocabulary {
  classify(template: string[]): Prediction[];
  /** Whether `template` names a member or any subject of Mandali's. */
  isInDomain(template: string[]): boolean;
  getIntent(name: string): Intent;
}

let modelPromise: Promise<Model> | undefined;

/** The first call trains the model, in steps that let requests run in between. Every call returns that model. */
export function loadModel(): Promise<Model> {
  return (modelPromise ??= loadIntents().then(trainModel));
}

function listTrainingTexts({ question, examples }: Intent): string[] {
  const isTerse = (example: string): boolean => example.split(' ').length <= MAX_TERSE_WORDS;
  // Half of the longer examples are repeated with an unknown word, as an unlisted name or trade would appear.
  const variants = examples
    .filter((example, index) => index % 2 === 0 && !isTerse(example) && OPEN_ENTITY_PATTERN.test(example))
    .map((example) => example.replace(OPEN_ENTITY_PATTERN, '{unknown}'));
  // A single word such as "points" occurs in many intents, so it counts three times for its own.
  const singleWords = examples.filter((example) => !example.includes(' '));
  return [...(question ? [question] : []), ...examples, ...variants, ...singleWords, ...singleWords];
}

async function trainModel(intents: Intent[]): Promise<Model> {
  const glossary = await loadGlossary();
  const conceptLines = splitLines(await readDataFile('concepts.txt'));
  const concepts = parseConcepts(conceptLines);
  const englishStems = new Set(splitLines(await readDataFile('english/stems.txt')).flatMap((line) => line.split(' ')));

  const examples = await mapInBatches(
    intents.flatMap((intent) => listTrainingTexts(intent).map((text) => ({ label: intent.name, text }))),
    ({ label, text }) => ({ label, words: maskGlossaryPhrases(maskValues(text).tokens, glossary).template }),
  );
  const spelling = createSpellChecker(
    [
      ...examples.flatMap(({ words }) => words.filter((word) => !isPlaceholder(word))),
      ...conceptLines.flatMap((line) => line.split(' ').slice(1)),
      // Twice, so that trades and cities count as recurring words.
      ...glossary.words,
      ...glossary.words,
      ...FOLLOW_UP_WORDS,
      ...PRONOUNS,
    ],
    englishStems,
  );
  // A word that occurs once is trained as unknown, which teaches the model where unknown words appear.
  const trainingLexicon = { concepts, isKnownWord: (word: string) => spelling.getWordCount(word) > 1 };
  const classifier = await trainClassifier(
    examples.map(({ label, words }) => ({ label, listFeatures: () => listFeatures(words, trainingLexicon) })),
  );

  const intentsByName = new Map(intents.map((intent) => [intent.name, intent]));
  return {
    glossary,
    spelling,
    classify: (template) => classifier(listFeatures(template, { concepts, isKnownWord: spelling.isKnownWord })),
    isInDomain: (template) => hasDomainConcept(template, concepts),
    getIntent(name) {
      const intent = intentsByName.get(name);
      if (!intent) throw new Error(`No intent file is named ${name}.txt`);
      return intent;
    },
  };
}
