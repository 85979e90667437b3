import { classifyMessage, isConfident, LONG_MESSAGE_LENGTH, type Interpreter } from './classifyMessage.js';
import { FIRST_PERSON_WORDS, PRONOUNS, type NameMention } from './entities/names.js';
import { hasAnyWord, parseMessage, type ParsedMessage } from './entities/parseMessage.js';
import { isContinuation, removeRetraction } from './followUps/ellipsis.js';
import { mayDependOnHistory, resolveFollowUp, type Query } from './followUps/resolveFollowUp.js';
import { isFigureIntent } from './followUps/switchIntent.js';
import { OUT_OF_SCOPE } from './intents.js';
import type { ChatTurn } from './schemas.js';

const MIN_CHOICE_PROBABILITY = 0.15;
const MIN_RUNNER_UP_PROBABILITY = 0.05;
const MAX_CHOICE_COUNT = 3;
const MAX_HISTORY_TURNS = 12;

export interface Interpretation {
  /** Undefined when the member has to choose among `candidates`. */
  intentName?: string;
  message: ParsedMessage;
  /** The likeliest intents, best first. */
  candidates: string[];
}

function findPreviousQuery(interpreter: Interpreter, history: ChatTurn[]): Query | undefined {
  const index = history.findLastIndex(({ role }) => role === 'user');
  const turn = history[index];
  if (!turn) return undefined;
  const earlierTurns = history.slice(0, index);
  const { intentName, message } = interpretTurn(interpreter, turn.text, earlierTurns);
  if (intentName === 'acknowledgement') return findPreviousQuery(interpreter, earlierTurns);
  return intentName ? { intentName, message } : undefined;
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

/** A question such as "and points?" keeps the period and the member of the previous figure, unless it has its own. */
function inheritEntities(message: ParsedMessage, previous: Query): ParsedMessage {
  const keepsMember =
    isFigureIntent(previous.intentName) && message.names.length === 0 && !hasAnyWord(message, FIRST_PERSON_WORDS);
  return {
    ...message,
    periods: message.periods.length > 0 ? message.periods : previous.message.periods,
    names: keepsMember ? previous.message.names : message.names,
  };
}

function interpretTurn(interpreter: Interpreter, text: string, history: ChatTurn[]): Interpretation {
  const { model, nameIndex } = interpreter;
  const classification = classifyMessage(interpreter, text);
  const { message, label, probability, predictions } = classification;
  const correctionText = removeRetraction(text);
  const change = correctionText === text ? message : parseMessage(correctionText, model, nameIndex);
  const hasPronoun = message.names.length === 0 && hasAnyWord(message, PRONOUNS);
  const previous = hasPronoun || mayDependOnHistory(change) ? findPreviousQuery(interpreter, history) : undefined;

  const followUp = previous && resolveFollowUp(change, previous);
  if (followUp) return { ...followUp, candidates: [] };

  const candidates = predictions
    .slice(0, MAX_CHOICE_COUNT)
    .filter((prediction) => prediction.probability >= MIN_RUNNER_UP_PROBABILITY)
    .map((prediction) => prediction.label);

  if (isConfident(model, classification)) {
    const continuesFigures = previous && isContinuation(message) && isFigureIntent(label);
    const completed = continuesFigures ? inheritEntities(message, previous) : message;
    const names = hasPronoun ? findReferent(interpreter, history, previous) : completed.names;
    return { intentName: label, message: { ...completed, names }, candidates };
  }
  const isInDomain = model.isInDomain(message.template);
  if (!isInDomain || label === OUT_OF_SCOPE || probability < MIN_CHOICE_PROBABILITY)
    return { intentName: OUT_OF_SCOPE, message, candidates: isInDomain ? candidates : [] };
  return { message, candidates };
}

/** History only supplies the missing parts of a question. It is text from the client, so no fact is taken from it. */
export function interpretMessage(interpreter: Interpreter, text: string, history: ChatTurn[]): Interpretation {
  const recentTurns = history
    .slice(-MAX_HISTORY_TURNS)
    .map((turn) => ({ ...turn, text: turn.text.slice(-LONG_MESSAGE_LENGTH) }));
  return interpretTurn(interpreter, text, recentTurns);
}
