import type { Prediction } from './classifier/classifier.js';
import { PRONOUNS, type NameIndex, type NameMention } from './entities/names.js';
import { hasAnyWord, parseMessage, type ParsedMessage } from './entities/parseMessage.js';
import { FIGURE_INTENTS, isContinuation, mayDependOnHistory, resolveFollowUp, type Query } from './followUps.js';
import type { Model } from './model.js';
import type { ChatTurn } from './schemas.js';

const MIN_ANSWER_PROBABILITY = 0.5;
/** A message about one of Mandali's subjects is also answered from this probability, if no other intent is close. */
const MIN_LEADING_PROBABILITY = 0.4;
const MIN_LEAD_RATIO = 3;
const MIN_CHOICE_PROBABILITY = 0.15;
/** One sentence out of many can match by chance, so it needs more than a whole message does. */
const MIN_SENTENCE_PROBABILITY = 0.7;
const MIN_RUNNER_UP_PROBABILITY = 0.07;
const MAX_CHOICE_COUNT = 3;
const MAX_HISTORY_TURNS = 12;
/** The sentences that are classified at each end of a long message. */
const EDGE_SENTENCE_COUNT = 5;
const LONG_MESSAGE_LENGTH = 300;
const SENTENCE_BOUNDARY = /(?<!\b(?:rs|mr|mrs|ms|dr|no)\.)(?<=[.?!])\s+|\n+/i;
/** The bracket in a choice between namesakes, such as "Asha Rao (of Rao Tiles)". Only the handler reads it. */
const CHOICE_DISTINCTION_PATTERN = / \(of .+\)$/;
export const OUT_OF_SCOPE = 'outOfScope';
/** Intents that ask for nothing, so that another sentence of the message takes precedence. */
const BACKGROUND_INTENTS = [OUT_OF_SCOPE, 'greeting', 'acknowledgement', 'capabilities'];

/** Intents that take the previous period in a message such as "and my points?". */
const PERIOD_KEEPING_INTENTS = ['points', 'summary', 'chapterTotals', ...Object.values(FIGURE_INTENTS)];

interface Interpreter {
  model: Model;
  nameIndex: NameIndex;
  chapterName: string;
}

interface Interpretation {
  /** Undefined when the member has to choose among `candidates`. */
  query?: Query;
  /** The likeliest intents, best first. */
  candidates: string[];
}

interface Classification extends Prediction {
  message: ParsedMessage;
  predictions: Prediction[];
}

function classifyText({ model, nameIndex, chapterName }: Interpreter, text: string): Classification {
  const chapterNameIndex = chapterName.includes(' ') ? text.toLowerCase().indexOf(chapterName.toLowerCase()) : -1;
  const generalText =
    chapterNameIndex < 0
      ? text
      : `${text.slice(0, chapterNameIndex)}our chapter${text.slice(chapterNameIndex + chapterName.length)}`;
  const message = {
    ...parseMessage(generalText.replace(CHOICE_DISTINCTION_PATTERN, ''), model, nameIndex),
    texts: [text],
  };
  const predictions = model.classify(message.template);
  return { label: OUT_OF_SCOPE, probability: 0, ...predictions[0], message, predictions };
}

/** Classifies `text` as a whole, or by its clearest sentence when the whole is long or unclear. */
function classifyMessage(interpreter: Interpreter, text: string): Classification {
  const isRequest = ({ label, probability }: Classification): boolean =>
    probability >= MIN_SENTENCE_PROBABILITY && !BACKGROUND_INTENTS.includes(label);
  const whole = text.length <= LONG_MESSAGE_LENGTH ? classifyText(interpreter, text) : undefined;
  const sentences = text.split(SENTENCE_BOUNDARY);
  if (whole && (isRequest(whole) || sentences.length === 1)) return whole;

  const getPriority = ({ message, probability }: Classification): number =>
    probability + (message.texts[0]?.endsWith('?') ? 1 : 0);
  const [clearest] = sentences
    .filter((_, index) => index < EDGE_SENTENCE_COUNT || index >= sentences.length - EDGE_SENTENCE_COUNT)
    .map((sentence) => classifyText(interpreter, sentence.slice(-LONG_MESSAGE_LENGTH)))
    .filter(isRequest)
    .sort((first, second) => getPriority(second) - getPriority(first));
  if (!clearest) return whole ?? classifyText(interpreter, text.slice(0, LONG_MESSAGE_LENGTH));
  // A draft takes its details from every sentence.
  return whole && clearest.label.startsWith('draft') ? { ...clearest, message: whole.message } : clearest;
}

function findPreviousQuery(interpreter: Interpreter, history: ChatTurn[]): Query | undefined {
  const index = history.findLastIndex(({ role }) => role === 'user');
  const turn = history[index];
  if (!turn) return undefined;
  const earlierTurns = history.slice(0, index);
  const { query } = interpretTurn(interpreter, turn.text, earlierTurns);
  return query?.intentName === 'acknowledgement' ? findPreviousQuery(interpreter, earlierTurns) : query;
}

/** Whom "him" or "her" means: the member of the previous question, or the only one that the last reply named. */
function findReferent({ model, nameIndex }: Interpreter, history: ChatTurn[], previous?: Query): NameMention[] {
  if (previous?.message.names.length) return previous.message.names;
  const reply = history.findLast(({ role }) => role === 'assistant')?.text ?? '';
  const fullNames = parseMessage(reply, model, nameIndex).names.filter(
    ({ words, candidates }) => words.length > 1 && candidates.length === 1,
  );
  return fullNames.length === 1 ? fullNames : [];
}

function interpretTurn(interpreter: Interpreter, text: string, history: ChatTurn[]): Interpretation {
  const { message, label, probability, predictions } = classifyMessage(interpreter, text);
  const hasPronoun = message.names.length === 0 && hasAnyWord(message, PRONOUNS);
  const needsHistory = hasPronoun || mayDependOnHistory(message);
  const previous = needsHistory ? findPreviousQuery(interpreter, history) : undefined;

  const followUp = previous && resolveFollowUp(message, previous);
  if (followUp) return { query: followUp, candidates: [] };

  const candidates = predictions
    .slice(0, MAX_CHOICE_COUNT)
    .filter((prediction) => prediction.probability >= MIN_RUNNER_UP_PROBABILITY)
    .map((prediction) => prediction.label);

  const isInDomain = interpreter.model.isInDomain(message.template);
  const hasClearLead =
    probability >= MIN_LEADING_PROBABILITY && probability >= MIN_LEAD_RATIO * (predictions[1]?.probability ?? 0);
  if (probability >= MIN_ANSWER_PROBABILITY || (isInDomain && hasClearLead)) {
    const keepsPeriods = previous && message.periods.length === 0 && isContinuation(message);
    const periods = keepsPeriods && PERIOD_KEEPING_INTENTS.includes(label) ? previous.message.periods : message.periods;
    const names = hasPronoun ? findReferent(interpreter, history, previous) : message.names;
    return { query: { intentName: label, message: { ...message, periods, names } }, candidates };
  }
  if (!isInDomain || label === OUT_OF_SCOPE || probability < MIN_CHOICE_PROBABILITY)
    return { query: { intentName: OUT_OF_SCOPE, message }, candidates: isInDomain ? candidates : [] };
  return { candidates };
}

/** History only supplies the missing parts of a question. It is text from the client, so no fact is taken from it. */
export function interpretMessage(interpreter: Interpreter, text: string, history: ChatTurn[]): Interpretation {
  const recentTurns = history
    .slice(-MAX_HISTORY_TURNS)
    .map((turn) => ({ ...turn, text: turn.text.slice(-LONG_MESSAGE_LENGTH) }));
  return interpretTurn(interpreter, text, recentTurns);
}
