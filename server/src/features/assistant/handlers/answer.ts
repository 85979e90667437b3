import type { RequestContext } from '../../../database/transactions.js';
import type { Member, MemberSummary } from '../../members/schemas.js';
import type { ParsedMessage } from '../entities/parseMessage.js';
import type { Intent } from '../intents.js';
import type { AssistantScreen, Card, ChatResponse, MemberCard } from '../schemas.js';

/** The most members or records that one answer lists. */
export const MAX_LIST_LENGTH = 5;

export interface HandlerInput {
  context: RequestContext;
  intent: Intent;
  message: ParsedMessage;
  /** The caller's chapter as the directory lists it, the caller included. */
  roster: Member[];
}

/** By default the outcome is `answered`, and the suggestions are the intent's related questions. */
export type Answer = Pick<ChatResponse, 'reply'> & Partial<Omit<ChatResponse, 'intent'>>;

export type Handler = (input: HandlerInput) => Answer | Promise<Answer>;

/** Ends a handler with a question to the member. `message` is in members' words. */
export class ClarificationError extends Error {
  constructor(
    message: string,
    readonly choices: string[] = [],
  ) {
    super(message);
  }
}

/** A reply whose `items` the cards or choices repeat. */
export function createListReply(introduction: string, items: string[]): Pick<Answer, 'reply' | 'shortReply'> {
  return { reply: [introduction, ...items.map((item) => `• ${item}`)].join('\n'), shortReply: introduction };
}

export function createLinkCard(screen: AssistantScreen): Card {
  return { type: 'link', screen };
}

export function createFiguresCard(valuesByLabel: Record<string, string | number>): Card {
  const figures = Object.entries(valuesByLabel).map(([label, value]) => ({
    label,
    value: value.toLocaleString('en-IN'),
  }));
  return { type: 'figures', figures };
}

export function toMemberSummary({ id, fullName, businessName, photoUrl }: Member): MemberSummary {
  return { id, fullName, businessName, photoUrl };
}

export function createMemberCard(member: Member, detail: string, action: MemberCard['action'] = null): MemberCard {
  return { type: 'member', member: toMemberSummary(member), detail, phone: member.phone, action };
}

/** Lists the first of `memberCards` in both the text and the cards, with a link to `screen` for the rest. */
export function createMemberListAnswer(
  introduction: string,
  memberCards: MemberCard[],
  screen?: AssistantScreen,
): Answer {
  const cards = memberCards.slice(0, MAX_LIST_LENGTH);
  const ending = memberCards.length > cards.length ? ', starting with:' : ':';
  const items = cards.map(({ member, detail }) => `${member.fullName}: ${detail}`);
  return {
    ...createListReply(introduction + ending, items),
    cards: screen ? [...cards, createLinkCard(screen)] : cards,
  };
}
