import { formatDate } from '../../../utils/dates.js';
import { getLastOneToOneDates } from '../repository.js';
import { createLinkCard, createMemberCard, createMemberListAnswer, type Answer, type HandlerInput } from './answer.js';
import { joinDetails } from './wording.js';

const SUGGESTION_COUNT = 3;
const NEXT_PAGE_PATTERN = /\b(?:else|more|another|others?)\b/i;

/** Suggests members never met, newest first, and then those met longest ago. */
export async function answerSuggestOneToOne({ context, roster, message }: HandlerInput): Promise<Answer> {
  const lastDates = await getLastOneToOneDates(context);
  const getLastDate = (memberId: string): string => lastDates.get(memberId) ?? '';
  // Each "anyone else?" after the first question moves on to the next three.
  const start = SUGGESTION_COUNT * message.texts.slice(0, -1).filter((text) => NEXT_PAGE_PATTERN.test(text)).length;
  const cards = roster
    .filter(({ id, status }) => id !== context.caller.id && status === 'active')
    .sort(
      (first, second) =>
        getLastDate(first.id).localeCompare(getLastDate(second.id)) || second.joinedOn.localeCompare(first.joinedOn),
    )
    .slice(start, start + SUGGESTION_COUNT)
    .map((member) => {
      const lastDate = getLastDate(member.id);
      const reason = lastDate ? `Last met ${formatDate(lastDate)}` : 'Not met yet';
      return createMemberCard(member, joinDetails(member.speciality || member.businessName, reason), 'logOneToOne');
    });
  if (cards.length > 0) return createMemberListAnswer('For your next 1-to-1, I suggest', cards);
  return {
    reply:
      'There is no one else in your chapter to suggest. A 1-to-1 with a member of any chapter counts, so try Worldwide in the directory.',
    cards: [createLinkCard('directory')],
  };
}
