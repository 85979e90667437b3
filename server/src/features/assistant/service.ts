import type { Logger } from 'pino';

import type { Caller, RequestContext } from '../../database/transactions.js';
import { isLeader, isSuperAdmin } from '../../http/access.js';
import { listChapterMembers } from '../directory/service.js';
import type { Member } from '../members/schemas.js';
import { createNameIndex } from './entities/names.js';
import { warmUpDateParser } from './entities/periodRules.js';
import {
  ClarificationError,
  createLinkCard,
  createListReply,
  type Answer,
  type HandlerInput,
} from './handlers/answer.js';
import { findMemberByBareName } from './handlers/findMember.js';
import { HANDLERS } from './handlers/index.js';
import { OUT_OF_SCOPE, type Intent } from './intents.js';
import { interpretMessage, type Interpretation } from './interpreter.js';
import { loadModel, type Model } from './model.js';
import type { ChatRequest, ChatResponse } from './schemas.js';

const SUGGESTION_COUNT = 3;
/** Suggested when too few of an intent's related questions suit the caller. */
const FALLBACK_INTENTS = ['chapterLeaders', 'summary', 'capabilities'];

function isInAudience(caller: Caller, { audience }: Intent): boolean {
  return audience === 'member' || (audience === 'leader' ? isLeader(caller) : isSuperAdmin(caller));
}

/** The intents' own questions, leaving out those that `caller` could not act on. */
function listQuestions(caller: Caller, intents: Intent[]): string[] {
  return intents.filter((intent) => isInAudience(caller, intent)).flatMap(({ question }) => question ?? []);
}

function getFixedAnswer(caller: Caller, intent: Intent): Answer {
  const { answer = '', outcome, screen, audience } = intent;
  if (isInAudience(caller, intent)) return { reply: answer, outcome, cards: screen.map(createLinkCard) };
  const holder = audience === 'leader' ? 'a chapter leader' : 'a Super Admin';
  return { reply: `Only ${holder} can do this. This is how it works for them:\n${answer}` };
}

async function runHandler(input: HandlerInput): Promise<Answer> {
  const { intent, context } = input;
  const handler = HANDLERS[intent.name];
  if (!handler) return getFixedAnswer(context.caller, intent);
  if (!isInAudience(context.caller, intent)) {
    return {
      outcome: 'declined',
      reply: 'Only chapter leaders can see that. I can show your own figures and the leaderboard.',
    };
  }
  try {
    return await handler.answer(input);
  } catch (error) {
    if (!(error instanceof ClarificationError)) throw error;
    return { outcome: 'ambiguous', reply: error.message, suggestions: error.choices };
  }
}

function offerChoices(caller: Caller, model: Model, candidates: Intent[]): Answer & { intent: string | null } {
  const choices = listQuestions(caller, candidates);
  if (choices.length === 0 || candidates[0]?.outcome === 'declined') {
    return { ...getFixedAnswer(caller, model.getIntent(OUT_OF_SCOPE)), intent: OUT_OF_SCOPE };
  }
  const question = `I’m not sure I follow. Did you mean ${choices.length === 1 ? 'this' : 'one of these'}?`;
  return { ...createListReply(question, choices), outcome: 'ambiguous', suggestions: choices, intent: null };
}

async function answerInterpretation(
  context: RequestContext,
  model: Model,
  roster: Member[],
  { intentName, message, candidates }: Interpretation,
): Promise<Answer & { intent: string | null }> {
  const input = { context, roster, message, intent: model.getIntent(intentName ?? OUT_OF_SCOPE) };
  const match = input.intent.name === OUT_OF_SCOPE ? await findMemberByBareName(input) : undefined;
  if (match) return { ...match, intent: 'findMember' };
  if (!intentName) return offerChoices(context.caller, model, candidates.map(model.getIntent));
  return { ...(await runHandler(input)), intent: intentName };
}

/** Call it before the server listens. Training goes on in the background, so that no other request waits for it. */
export function warmUpAssistant(logger: Logger): void {
  warmUpDateParser();
  loadModel().catch((error: unknown) => logger.error({ err: error }, 'assistant training failed'));
}

export async function answerMessage(context: RequestContext, { message, history }: ChatRequest): Promise<ChatResponse> {
  const model = await loadModel();
  const roster = await listChapterMembers(context);
  const interpreter = { model, nameIndex: createNameIndex(roster), chapterName: roster[0]?.chapterName ?? '' };
  const interpretation = interpretMessage(interpreter, message, history);
  const answer = await answerInterpretation(context, model, roster, interpretation);

  // The runners-up come first, so that a misread message is one tap from the right answer.
  const related = answer.intent ? model.getIntent(answer.intent).related : [];
  const nextIntents = [...new Set([...interpretation.candidates, ...related, ...FALLBACK_INTENTS])].filter(
    (name) => name !== answer.intent,
  );
  const suggestions = listQuestions(context.caller, nextIntents.map(model.getIntent)).slice(0, SUGGESTION_COUNT);
  return { outcome: 'answered', cards: [], suggestions, ...answer };
}
