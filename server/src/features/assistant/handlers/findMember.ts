import { formatPhone } from '../../../utils/phone.js';
import type { Member } from '../../members/schemas.js';
import { hasAnyWord } from '../entities/parseMessage.js';
import { createWordSet, splitWords } from '../entities/words.js';
import type { MemberCard } from '../schemas.js';
import {
  ClarificationError,
  createLinkCard,
  createMemberCard,
  createMemberListAnswer,
  MAX_LIST_LENGTH,
  type Answer,
  type HandlerInput,
} from './answer.js';
import { getSearchCriteria, searchChapter, searchOtherChapters, type SearchCriteria } from './memberSearch.js';
import { findNamedMembers } from './resolveMembers.js';
import { joinDetails, quoteAsTyped } from './wording.js';

const WORLDWIDE_WORDS = createWordSet('worldwide other others chapters outside else elsewhere anywhere more another');
const SEARCH_WORDS = createWordSet(
  'who is about tell me find search for look up show contact details of please pls kaun hai',
);
const STATUS_NOTES = { active: undefined, invited: 'Invited', expired: 'Membership expired' };
const MAX_BARE_SEARCH_WORDS = 4;
const MAX_BARE_SEARCH_LENGTH = 60;

function toCard({ context: { caller } }: HandlerInput, member: Member): MemberCard {
  const location = member.chapterId === caller.chapterId ? member.city : member.chapterName;
  const detail = joinDetails(member.speciality || member.businessName, location, STATUS_NOTES[member.status]);
  return createMemberCard(member, detail, member.status === 'expired' || member.id === caller.id ? null : 'refer');
}

function listMembers(input: HandlerInput, introduction: string, members: Member[]): Answer {
  const cards = members.map((member) => toCard(input, member));
  return createMemberListAnswer(introduction, cards, members.length > MAX_LIST_LENGTH ? 'directory' : undefined);
}

function describeNamedMembers(input: HandlerInput, members: Member[]): Answer {
  const [member] = members;
  if (!member || members.length > 1) return listMembers(input, 'These members match', members);
  const { fullName, businessName, speciality, chapterName, email } = member;
  const phone = member.phone && formatPhone(member.phone);
  const introduction = `${fullName} ${businessName ? `of ${businessName} ` : ''}is in ${chapterName}.`;
  return {
    reply: `${introduction}\n${joinDetails(speciality, member.city, phone, email)}`,
    shortReply: [introduction, phone, email].filter(Boolean).join('\n'),
    cards: [toCard(input, member)],
  };
}

function findByBusinessName({ message, roster }: HandlerInput): Member[] {
  const text = ` ${splitWords(message.texts[0] ?? '').join(' ')} `;
  return roster.filter(
    ({ businessName }) => businessName.includes(' ') && text.includes(` ${splitWords(businessName).join(' ')} `),
  );
}

async function findByName(input: HandlerInput): Promise<Member[]> {
  const { message } = input;
  const owners = findByBusinessName(input);
  if (owners.length > 0) return owners;
  // In "Asha needs a dentist" the trade is what is sought.
  const [name] = message.names;
  return name && !message.template.includes('{trade}') ? findNamedMembers(input, name) : [];
}

async function findByCriteria(input: HandlerInput, criteria: SearchCriteria): Promise<Answer | undefined> {
  const isWorldwide = hasAnyWord(input.message, WORLDWIDE_WORDS);
  const chapterMatches = searchChapter(input, criteria);
  const hasOtherMember = chapterMatches.some(
    ({ id, status }) => id !== input.context.caller.id && status !== 'expired',
  );
  const otherMatches = isWorldwide || !hasOtherMember ? await searchOtherChapters(input, criteria) : [];
  const isOnlyMatch = criteria.keywords.length > 0 && chapterMatches.length === 0 && otherMatches.length === 1;
  if (isOnlyMatch) return describeNamedMembers(input, otherMatches);
  if (otherMatches.length > 0) {
    const introduction =
      chapterMatches.length > 0 ? 'In other chapters I found' : 'No one in your chapter matches, but elsewhere I found';
    return listMembers(input, introduction, otherMatches);
  }
  if (chapterMatches.length === 0) return undefined;
  const count = chapterMatches.length === 1 ? 'There’s one' : `There are ${chapterMatches.length}`;
  return listMembers(
    input,
    `${isWorldwide ? 'I found no one in other chapters. ' : ''}${count} in your chapter`,
    chapterMatches,
  );
}

export async function answerFindMember(input: HandlerInput): Promise<Answer> {
  const namedMembers = await findByName(input);
  if (namedMembers.length > 0) return describeNamedMembers(input, namedMembers);

  const criteria = getSearchCriteria(input);
  const { trade, city, category, keywords } = criteria;
  const sought = trade?.phrase ?? category ?? keywords.join(' ');
  if (!sought && !city)
    throw new ClarificationError('Whom are you looking for? Give me a trade, a name, a business or a city.');

  const answer = await findByCriteria(input, criteria);
  if (answer) return answer;

  const failure = `I found no member${sought ? ` for ${quoteAsTyped(sought, input.message.texts)}` : ''}${city ? ` in ${city[0]}` : ' in any chapter'}`;
  const nearbyMatches = trade && city ? searchChapter(input, { trade, keywords }) : [];
  if (nearbyMatches.length > 0) return listMembers(input, `${failure}. Your own chapter has`, nearbyMatches);
  return {
    // Without a known trade or city, the message may not have been about members at all.
    outcome: keywords.length > 0 ? 'declined' : 'answered',
    reply: `${failure}. I can search only Mandali’s members, so try another word for it, or ask at your next meeting.`,
    cards: [createLinkCard('directory')],
  };
}

/** A message that the classifier does not know, such as "Tinkerbox", may name a member or a business. */
export async function findMemberByBareName(input: HandlerInput): Promise<Answer | undefined> {
  const owners = findByBusinessName(input);
  if (owners.length > 0) return describeNamedMembers(input, owners);

  // The words as typed, because the spell checker turns "renee" into "renew".
  const { texts, words, rareWords } = input.message;
  const keywords = splitWords(texts[0] ?? '').filter((word) => !SEARCH_WORDS.has(word));
  const isBareSearch =
    keywords.some((word) => rareWords.includes(word) || !words.includes(word)) &&
    keywords.length <= MAX_BARE_SEARCH_WORDS &&
    keywords.join(' ').length <= MAX_BARE_SEARCH_LENGTH;
  return isBareSearch ? findByCriteria(input, { keywords }) : undefined;
}
