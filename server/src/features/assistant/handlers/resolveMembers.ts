import { searchMembers } from '../../directory/service.js';
import type { Member } from '../../members/schemas.js';
import { FIRST_PERSON_WORDS, PRONOUNS, type NameMention } from '../entities/names.js';
import { hasAnyWord } from '../entities/parseMessage.js';
import { foldText, splitWords } from '../entities/words.js';
import { ClarificationError, type HandlerInput } from './answer.js';
import { capitalize } from './wording.js';

const MAX_CHOICE_COUNT = 3;
const MAX_SEARCHED_NAME_WORDS = 2;
const NAME_PREPOSITIONS = ['by', 'of', 'to'];
const ROLES_BY_WORD = new Map([
  ['vice', 'vp'],
  ['vp', 'vp'],
  ['president', 'president'],
  ['treasurer', 'treasury'],
]);

/** What tells two members of the same name apart. */
function getDistinction(member: Member): string {
  return member.businessName || member.chapterName;
}

function hasNameWords(member: Member, words: string[]): boolean {
  const nameWords = splitWords(member.fullName);
  return words.every((word) => nameWords.includes(word));
}

/** The members that `mention` can mean: those of the caller's chapter, or else those of any chapter. */
export async function findNamedMembers({ context }: HandlerInput, mention: NameMention): Promise<Member[]> {
  if (mention.candidates.length > 0) return mention.candidates;
  const { items } = await searchMembers(context, { scope: 'worldwide', search: mention.words.join(' ') });
  return items.filter((member) => hasNameWords(member, mention.words));
}

function listNameChoices(members: Member[]): string[] {
  return members.slice(0, MAX_CHOICE_COUNT).map((member) => {
    const hasNamesake = members.some((other) => other !== member && other.fullName === member.fullName);
    return hasNamesake ? `${member.fullName} (of ${getDistinction(member)})` : member.fullName;
  });
}

/** Returns the only one of `members`, or asks which one. */
function chooseMember({ message }: HandlerInput, members: Member[]): Member | undefined {
  const text = foldText(message.texts.join(' '));
  const distinguished = members.filter((member) => text.includes(foldText(getDistinction(member))));
  if (members.length <= 1 || distinguished.length === 1) return distinguished[0] ?? members[0];
  const descriptions = members
    .slice(0, MAX_CHOICE_COUNT)
    .map((member) => `${member.fullName} (${getDistinction(member)})`);
  const ending = members.length > MAX_CHOICE_COUNT ? '? If it is someone else, give me their full name.' : '?';
  throw new ClarificationError(
    `Which one do you mean: ${descriptions.join(' or ')}${ending}`,
    listNameChoices(members),
  );
}

/** Returns the one member that `mention` means, or asks when it matches several or none. */
export async function resolveMention(input: HandlerInput, mention: NameMention): Promise<Member> {
  const member = chooseMember(input, await findNamedMembers(input, mention));
  if (member) return member;
  const choices = listNameChoices(input.roster.filter((other) => hasNameWords(other, mention.words.slice(0, 1))));
  const advice = choices.length > 0 ? `Did you mean ${choices.join(' or ')}?` : 'What is their name in the directory?';
  throw new ClarificationError(
    `I can’t find a member called ${mention.words.map(capitalize).join(' ')}. ${advice}`,
    choices,
  );
}

/** The mentions of anyone but the caller, those of the caller's chapter first. */
export function listOtherNames({ message, context }: HandlerInput): NameMention[] {
  const isCaller = ({ id }: Member): boolean => id === context.caller.id;
  return message.names
    .filter(({ candidates }) => candidates.length === 0 || !candidates.every(isCaller))
    .map((name) => ({ ...name, candidates: name.candidates.filter((member) => !isCaller(member)) }))
    .sort((first, second) => Math.sign(second.candidates.length) - Math.sign(first.candidates.length));
}

/** The holders of the offices that the message names, in the order named. */
export function listNamedOfficeHolders({ message, roster }: HandlerInput): Member[] {
  return message.words
    .filter((_, index) => message.words[index - 1] !== 'vice')
    .flatMap((word) => roster.find(({ role }) => role === ROLES_BY_WORD.get(word)) ?? []);
}

/** The other member that the message is about, by name or by office. Undefined when it names no one. */
export async function resolveOtherMember(input: HandlerInput): Promise<Member | undefined> {
  const { message, context } = input;
  const [mention] = listOtherNames(input);
  if (mention) return resolveMention(input, mention);

  const officeHolder = listNamedOfficeHolders(input).find(({ id }) => id !== context.caller.id);
  if (officeHolder) return officeHolder;

  // A member of another chapter can be named without any cue, as in "hitesh points".
  const words = message.unfamiliarWords.slice(0, MAX_SEARCHED_NAME_WORDS);
  const precedingWord = message.words[message.words.indexOf(words[0] ?? '') - 1];
  const isNamePosition = words.length > 0 && (precedingWord === undefined || NAME_PREPOSITIONS.includes(precedingWord));
  // "Referrals given by Suresh" must not get the caller's figures just because no Suresh is a member.
  if (isNamePosition && !hasAnyWord(message, FIRST_PERSON_WORDS))
    return resolveMention(input, { words, candidates: [] });

  const member =
    words.length > 0 ? chooseMember(input, await findNamedMembers(input, { words, candidates: [] })) : undefined;
  if (!member && hasAnyWord(message, PRONOUNS))
    throw new ClarificationError('Which member do you mean? Give me their name.');
  return member;
}
