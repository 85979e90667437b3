import type { ReferralStatus } from '../../../src/database/schema.generated.js';
import { addToDate } from '../../../src/utils/dates.js';
import { pickRandom, type DemoContext, type DemoMember } from '../context.js';
import { DEMO_LOGINS } from '../logins.js';
import { logOneToOne, logReferral, logStatus, logThankYouNote, type DemoEvent } from './records.js';
import { ONE_TO_ONE_TOPICS, PROSPECT_NAMES, REPEAT_BUSINESS_TEXT, THANK_YOU_TEXTS } from './texts.js';
import { getTrade } from './trades.js';

type FollowUp = ReferralStatus | 'linkedNote' | 'repeatNote';

const HISTORY_DAY_COUNT = 425;
const CROSS_CHAPTER_SHARE = 0.15;
const ONE_TO_ONES_PER_REFERRAL = 0.55;
const MAX_FOLLOW_UP_DELAY_DAYS = 9;
const AMOUNT_STEP_INR = 500;

/** The referrals that the most active members give, which sets the top of the leaderboard. Others give 1 to 4. */
// prettier-ignore
const REFERRAL_COUNTS: Record<string, number> = {
  priya: 50, arjun: 30, farhan: 24, simran: 13, joseph: 11, sunita: 10, dev: 9, venkat: 8, lakshmi: 7, nisha: 6,
  anil: 5, zoya: 9, karthik: 8,
};

const FOLLOW_UP_SEQUENCES: FollowUp[][] = [
  ['contacted', 'inProgress', 'linkedNote'],
  ['contacted', 'linkedNote', 'repeatNote'],
  ['contacted', 'linkedNote'],
  ['inProgress', 'linkedNote'],
  ['contacted', 'closedWon'],
  ['contacted', 'closedLost'],
  ['closedLost'],
  ['contacted', 'inProgress'],
  ['contacted'],
];

/** Logs 14 months of activity for everyone but invited members and the President, whose own is scripted. */
export async function seedRandomActivity(demo: DemoContext): Promise<void> {
  // A member appears once for each referral that they give, so active members are also picked more often.
  const authors = demo.members
    .filter(({ status, email }) => status !== 'invited' && email !== DEMO_LOGINS.president)
    .flatMap((member, index) => {
      const referralCount = REFERRAL_COUNTS[member.email.replace(/@.*/, '')] ?? 1 + (index % 4);
      return Array.from({ length: referralCount }, () => member);
    });

  const oneToOneKeys = new Set<string>();
  for (const author of authors) {
    await seedReferral(demo, pickEvent(demo, author, authors));

    const event = pickEvent(demo, author, authors);
    const key = [author.id, event.counterpart.id, event.date].toSorted().join();
    if (demo.getRandom() > ONE_TO_ONES_PER_REFERRAL || oneToOneKeys.has(key)) continue;
    oneToOneKeys.add(key);
    await seedOneToOne(demo, event);
  }
}

function isMemberOn({ joinedOn, finalExpiry }: DemoMember, date: string): boolean {
  return joinedOn <= date && date <= finalExpiry;
}

/** A date within the author's membership. The exponent makes recent months busier, as in a growing chapter. */
function pickDate(demo: DemoContext, author: DemoMember): string {
  const date = addToDate(demo.today, { days: -Math.floor(demo.getRandom() ** 1.3 * HISTORY_DAY_COUNT) });
  return isMemberOn(author, date) ? date : pickDate(demo, author);
}

function pickEvent(demo: DemoContext, author: DemoMember, members: DemoMember[]): DemoEvent {
  const date = pickDate(demo, author);
  const isSameChapter = demo.getRandom() > CROSS_CHAPTER_SHARE;
  const candidates = members
    .filter((member) => member !== author && isMemberOn(member, date))
    .filter(({ chapterId }) => (chapterId === author.chapterId) === isSameChapter);
  return { author, counterpart: pickRandom(demo, candidates), date };
}

function pickProspect(demo: DemoContext): { contactName: string; contactInfo: string } {
  const contactName = pickRandom(demo, PROSPECT_NAMES);
  const index = PROSPECT_NAMES.indexOf(contactName);
  const email = `${contactName.toLowerCase().replace(' ', '.')}@example.com`;
  return { contactName, contactInfo: index % 6 === 5 ? email : `+91900000${1001 + index}` };
}

async function seedReferral(demo: DemoContext, { author: giver, counterpart, date }: DemoEvent): Promise<void> {
  const type =
    demo.getRandom() < 0.03 ? 'self' : pickRandom(demo, ['inside', 'outside', 'outside', 'outside'] as const);
  const receiver = type === 'self' ? giver : counterpart;
  const contact =
    type === 'inside' ? { contactName: giver.fullName, contactInfo: giver.phone ?? giver.email } : pickProspect(demo);
  const need = pickRandom(demo, getTrade(receiver).needs);
  const heat = pickRandom(demo, ['cold', 'warm', 'warm', 'hot', 'hot'] as const);
  const id = await logReferral(demo, { author: giver, counterpart: receiver, date }, { type, ...contact, need, heat });

  let followUpDate = date;
  for (const followUp of pickRandom(demo, FOLLOW_UP_SEQUENCES)) {
    followUpDate = addToDate(followUpDate, { days: Math.ceil(demo.getRandom() * MAX_FOLLOW_UP_DELAY_DAYS) });
    if (followUpDate > demo.today || !isMemberOn(receiver, followUpDate)) return;
    await seedFollowUp(demo, { author: receiver, counterpart: giver, date: followUpDate }, id, followUp);
  }
}

async function seedFollowUp(
  demo: DemoContext,
  event: DemoEvent,
  referralId: string,
  followUp: FollowUp,
): Promise<void> {
  if (followUp !== 'linkedNote' && followUp !== 'repeatNote') return logStatus(demo, event, referralId, followUp);

  const exactAmountInr = getTrade(event.author).typicalAmountInr * (0.5 + demo.getRandom());
  const amountInr = String(Math.round(exactAmountInr / AMOUNT_STEP_INR) * AMOUNT_STEP_INR);
  if (followUp === 'linkedNote') {
    await logThankYouNote(demo, event, { referralId, amountInr, note: pickRandom(demo, THANK_YOU_TEXTS) });
  } else if (event.author !== event.counterpart) {
    await logThankYouNote(demo, event, { amountInr, note: REPEAT_BUSINESS_TEXT });
  }
}

function seedOneToOne(demo: DemoContext, event: DemoEvent): Promise<void> {
  const isVirtual = event.author.chapterId !== event.counterpart.chapterId || demo.getRandom() < 0.2;
  return logOneToOne(demo, event, {
    mode: isVirtual ? 'virtual' : 'inPerson',
    topics: pickRandom(demo, ONE_TO_ONE_TOPICS),
  });
}
