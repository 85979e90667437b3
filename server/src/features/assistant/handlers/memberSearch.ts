import { searchMembers } from '../../directory/service.js';
import { memberCategorySchema, type Member } from '../../members/schemas.js';
import { containsPhrase, type City, type TradeMention } from '../entities/glossary.js';
import { splitWords } from '../entities/words.js';
import type { HandlerInput } from './answer.js';

const MAX_KEYWORD_COUNT = 3;
/** A shorter search term, such as "ca", must match a whole word. */
const MIN_PREFIX_LENGTH = 4;

export interface SearchCriteria {
  trade?: TradeMention;
  city?: City;
  category?: Member['category'];
  /** Words of a name, a business or a trade that the glossary lacks. */
  keywords: string[];
}

export function getSearchCriteria({ message, intent }: HandlerInput): SearchCriteria {
  const { trade, city, names, words, rareWords } = message;
  if (trade) return { trade, city, keywords: [] };
  // The intent's own examples hold the words of asking, such as "reliable" and "urgently".
  const requestWords = new Set(splitWords(intent.examples.join(' ')));
  const keywords = [
    ...names.flatMap((name) => name.words),
    ...rareWords.filter((word) => !requestWords.has(word)),
  ].slice(0, MAX_KEYWORD_COUNT);
  const category = memberCategorySchema.options.find((option) => option !== 'other' && words.includes(option));
  return { city, keywords, category: keywords.length > 0 ? undefined : category };
}

function matchesTerm(text: string, term: string): boolean {
  return ` ${splitWords(text).join(' ')} `.includes(term.length < MIN_PREFIX_LENGTH ? ` ${term} ` : ` ${term}`);
}

function matchesCriteria(member: Member, { trade, city, category, keywords }: SearchCriteria): boolean {
  // A speciality says what a member does. A business name such as "Light House Realty" may not.
  const occupation = member.speciality || member.businessName;
  const profileText = `${member.fullName} ${member.businessName} ${member.speciality} ${member.city}`;
  return (
    (!category || member.category === category) &&
    (!city || containsPhrase(member.city, city)) &&
    keywords.every((keyword) => matchesTerm(profileText, keyword)) &&
    (!trade ||
      trade.trade.searchTerms.some((term) => matchesTerm(occupation, term)) ||
      containsPhrase(`${member.speciality} ${member.businessName}`, [trade.phrase, ...trade.trade.names]))
  );
}

export function searchChapter({ roster }: HandlerInput, criteria: SearchCriteria): Member[] {
  const getRank = ({ status }: Member): number => ['active', 'invited', 'expired'].indexOf(status);
  return roster
    .filter((member) => matchesCriteria(member, criteria))
    .sort((first, second) => getRank(first) - getRank(second));
}

/** Tries each of the trade's search terms, with each spelling of the city, until one finds someone. */
export async function searchOtherChapters({ context }: HandlerInput, criteria: SearchCriteria): Promise<Member[]> {
  const { trade, city, category, keywords } = criteria;
  for (const term of trade?.trade.searchTerms ?? [keywords.join(' ')]) {
    for (const cityName of city?.slice(0, 2) ?? ['']) {
      const { items } = await searchMembers(context, {
        scope: 'worldwide',
        search: `${term} ${cityName}`.trim(),
        category,
      });
      const matches = items.filter(
        (member) => member.chapterId !== context.caller.chapterId && matchesCriteria(member, criteria),
      );
      if (matches.length > 0) return matches;
    }
  }
  return [];
}
