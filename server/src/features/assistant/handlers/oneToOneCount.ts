import { formatDate } from '../../../utils/dates.js';
import { getLastOneToOneDates } from '../repository.js';
import { answerOneToOneTotal } from './activityFigures.js';
import type { Answer, HandlerInput } from './answer.js';
import { resolveOtherMember } from './resolveMembers.js';

/** The count of 1-to-1s, followed by the latest one when they are the caller's own. */
export async function answerOneToOneCount(input: HandlerInput): Promise<Answer> {
  const answer = await answerOneToOneTotal(input);
  if (answer.period || (await resolveOtherMember(input))) return answer;

  const [latest] = [...(await getLastOneToOneDates(input.context))]
    .map(([memberId, date]) => ({ memberId, date }))
    .sort((first, second) => second.date.localeCompare(first.date));
  if (!latest) return answer;
  const member = input.roster.find(({ id }) => id === latest.memberId);
  const memberPhrase = member ? `, with ${member.fullName}` : '';
  return { ...answer, reply: `${answer.reply} Your latest was on ${formatDate(latest.date)}${memberPhrase}.` };
}
