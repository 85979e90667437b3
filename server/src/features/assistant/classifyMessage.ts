import type { Prediction } from './classifier/classifier.js';
import type { NameIndex } from './entities/names.js';
import { parseMessage, type ParsedMessage } from './entities/parseMessage.js';
import { removeContinuation } from './followUps/ellipsis.js';
import { OUT_OF_SCOPE } from './intents.js';
import type { Model } from './model.js';

export const LONG_MESSAGE_LENGTH = 300;
const MIN_ANSWER_PROBABILITY = 0.55;
/** A message about one of Mandali's subjects is also answered from this probability, if no other intent is close. */
const MIN_LEADING_PROBABILITY = 0.45;
const MIN_LEAD_RATIO = 3;
/** One sentence or clause out of many can match by chance, so it needs more than a whole message does. */
const MIN_SEGMENT_PROBABILITY = 0.8;
/** The sentences or clauses that are classified at each end of a long message. */
const EDGE_SEGMENT_COUNT = 5;
const SENTENCE_BOUNDARY = /(?<!\b(?:rs|mr|mrs|ms|dr|no)\.)(?<=[.?!])\s+|\n+/i;
const CLAUSE_BOUNDARY = /[,;.?!]\s+| (?:so|but|because) /i;
/** The bracket in a choice between namesakes, such as "Asha Rao (of Rao Tiles)". Only the handler reads it. */
const CHOICE_DISTINCTION_PATTERN = / \(of .+\)$/;
/** Intents that ask for nothing, so that another sentence of the message takes precedence. */
const BACKGROUND_INTENTS = [OUT_OF_SCOPE, 'greeting', 'acknowledgement', 'capabilities'];

/** The model, with the names of the caller's chapter. */
export interface Interpreter {
  model: Model;
  nameIndex: NameIndex;
  chapterName: string;
}

interface Classification extends Prediction {
  message: ParsedMessage;
  predictions: Prediction[];
}

/** A one-word name is left alone, because it may also be a city or an ordinary word. */
function replaceChapterName(text: string, chapterName: string): string {
  const index = chapterName.includes(' ') ? text.toLowerCase().indexOf(chapterName.toLowerCase()) : -1;
  return index < 0 ? text : `${text.slice(0, index)}our chapter${text.slice(index + chapterName.length)}`;
}

function classifyText({ model, nameIndex, chapterName }: Interpreter, text: string): Classification {
  const generalText = replaceChapterName(text, chapterName).replace(CHOICE_DISTINCTION_PATTERN, '');
  const message = { ...parseMessage(generalText, model, nameIndex), texts: [text] };
  const predictions = model.classify(removeContinuation(message.template));
  return { label: OUT_OF_SCOPE, probability: 0, ...predictions[0], message, predictions };
}

export function isConfident(model: Model, { probability, predictions, message }: Classification): boolean {
  const hasClearLead =
    probability >= MIN_LEADING_PROBABILITY && probability >= MIN_LEAD_RATIO * (predictions[1]?.probability ?? 0);
  return probability >= MIN_ANSWER_PROBABILITY || (hasClearLead && model.isInDomain(message.template));
}

function isClearRequest({ label, probability }: Classification): boolean {
  return probability >= MIN_SEGMENT_PROBABILITY && !BACKGROUND_INTENTS.includes(label);
}

/** The clear requests among `segments`: questions first, and then by probability. */
function listRequests(interpreter: Interpreter, segments: string[]): Classification[] {
  const getPriority = ({ message, probability }: Classification): number =>
    probability + (message.texts[0]?.endsWith('?') ? 1 : 0);
  return segments
    .filter((_, index) => index < EDGE_SEGMENT_COUNT || index >= segments.length - EDGE_SEGMENT_COUNT)
    .map((segment) => classifyText(interpreter, segment.slice(-LONG_MESSAGE_LENGTH)))
    .filter(isClearRequest)
    .sort((first, second) => getPriority(second) - getPriority(first));
}

/** Classifies `text` as a whole, or by its clearest sentence or clause when the whole is long or unclear. */
export function classifyMessage(interpreter: Interpreter, text: string): Classification {
  const { model } = interpreter;
  const isLong = text.length > LONG_MESSAGE_LENGTH;
  const whole = classifyText(interpreter, text.slice(0, LONG_MESSAGE_LENGTH));
  if (!isLong && isClearRequest(whole)) return whole;

  let [request] = listRequests(interpreter, text.split(SENTENCE_BOUNDARY));
  if (!request && (isLong || !isConfident(model, whole))) {
    request = listRequests(interpreter, text.split(CLAUSE_BOUNDARY)).find(({ message }) =>
      model.isInDomain(message.template),
    );
  }
  if (!request) return whole;
  // A draft takes its details from every sentence.
  return !isLong && request.label.startsWith('draft') ? { ...request, message: whole.message } : request;
}
