import type { DateRange } from '../../meetings/schemas.js';
import { LIFETIME, type Period, type PeriodReference } from '../entities/periodRules.js';
import { resolvePeriod } from '../entities/periods.js';
import { ClarificationError, type Answer, type HandlerInput } from './answer.js';
import { quoteAsTyped } from './wording.js';

const EARLIEST_DATE = '1900-01-01';
const MAX_COMPARED_PERIODS = 2;
/** Matches a template whose two periods are both asked about: they are close together, or compared. */
const COMPARISON_PATTERN = /\{period\}(?: \S+){0,4} \{period\}|\b(?:compared?|vs|versus|than)\b/;
const PERIOD_CHOICES = {
  past: ['this month', 'last month', 'this financial year'],
  future: ['this month', 'next month'],
};

/** Dates the periods of the message, or asks about one that cannot be dated or has not begun. */
export function resolvePeriods(
  { context, intent, message }: HandlerInput,
  direction: PeriodReference['direction'] = 'past',
): Period[] {
  const { today } = context.caller;
  // With a name the choices are bare periods, so that the follow-up keeps the member.
  const topic = message.names.length > 0 ? 'For' : intent.question?.replace(/(?: soon)?\?$/, '');
  const choices = PERIOD_CHOICES[direction].map((period) => `${topic} ${period}`);
  return message.periods.slice(0, MAX_COMPARED_PERIODS).map((phrase) => {
    const period = resolvePeriod(phrase, { today, direction });
    if (!period || (period.range && period.range.from < EARLIEST_DATE)) {
      const text = [phrase.boundary, phrase.start, phrase.end && `to ${phrase.end}`].filter(Boolean).join(' ');
      throw new ClarificationError(
        `I can’t put dates to ${quoteAsTyped(text, message.texts)}. Which period do you mean? A month or two dates will do.`,
        choices,
      );
    }
    if (direction === 'past' && period.range && period.range.from > today) {
      throw new ClarificationError(
        'That period hasn’t begun, so it has no figures yet. Which one do you mean?',
        choices,
      );
    }
    return period;
  });
}

/** In "I report on Friday, so give me the totals for this month", one period is only background. */
function resolveRequestedPeriods(input: HandlerInput): Period[] {
  const periods = resolvePeriods(input);
  const { template, texts } = input.message;
  const isFollowUp = texts.length > 1;
  const isOnePhrase = template.filter((token) => token === '{period}').length < 2;
  if (isFollowUp || isOnePhrase || COMPARISON_PATTERN.test(template.join(' '))) return periods;
  const multiDayPeriods = periods.filter(({ range }) => range?.from !== range?.to);
  return (multiDayPeriods.length > 0 ? multiDayPeriods : periods).slice(-1);
}

/** Answers for each period of the message, as in "this month and last month", or for `defaultPeriod`. */
export async function answerForPeriods(
  input: HandlerInput,
  getAnswer: (period: Period) => Promise<Answer>,
  defaultPeriod = LIFETIME,
): Promise<Answer> {
  const [period = defaultPeriod, otherPeriod] = resolveRequestedPeriods(input);
  const answer = await getAnswer(period);
  if (!otherPeriod || otherPeriod.label === period.label) return { ...answer, period: period.range };
  return { reply: `${answer.reply}\n\n${(await getAnswer(otherPeriod)).reply}` };
}

/** For services that need both dates, lifetime included. */
export function toBoundedRange({ range }: Period, today: string): DateRange {
  return range ?? { from: EARLIEST_DATE, to: today };
}
