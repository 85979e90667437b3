import { answerBusiness, answerInductionCount, answerReferralCount, answerSummary } from './activityFigures.js';
import type { Handler } from './answer.js';
import { answerAttendance } from './attendance.js';
import { answerChapterInfo, answerChapterLeaders } from './chapter.js';
import { answerChapterAttendance, answerChapterTotals } from './chapterFigures.js';
import { answerDraftOneToOne, answerDraftReferral, answerDraftThankYou } from './drafts.js';
import { answerFindMember } from './findMember.js';
import { answerExpiringMembers, answerInactiveMembers, answerPendingInvites } from './leaderLists.js';
import { answerMembershipExpiry } from './membership.js';
import { answerNextMeeting } from './nextMeeting.js';
import { answerNextTier } from './nextTier.js';
import { answerOneToOneCount } from './oneToOneCount.js';
import { answerOpenReferrals } from './openReferrals.js';
import { answerScoringRules, answerTiers } from './rules.js';
import { answerLeaderboard, answerPoints, answerRank } from './score.js';
import { answerSuggestOneToOne } from './suggestOneToOne.js';

interface HandlerEntry {
  answer: Handler;
  /** The entities that a follow-up can replace, as "and last month?" replaces `{period}`. */
  followUpEntities?: string[];
}

const PERIOD = ['{period}'];
const MEMBER = ['{member}'];
const PERIOD_AND_MEMBER = [...PERIOD, ...MEMBER];

/** By intent name. Every other intent has a fixed answer in its file. */
export const HANDLERS: Partial<Record<string, HandlerEntry>> = {
  points: { answer: answerPoints, followUpEntities: PERIOD_AND_MEMBER },
  rank: { answer: answerRank, followUpEntities: PERIOD_AND_MEMBER },
  leaderboard: { answer: answerLeaderboard, followUpEntities: PERIOD },
  nextTier: { answer: answerNextTier, followUpEntities: MEMBER },
  referralCount: { answer: answerReferralCount, followUpEntities: PERIOD_AND_MEMBER },
  openReferrals: { answer: answerOpenReferrals, followUpEntities: MEMBER },
  business: { answer: answerBusiness, followUpEntities: PERIOD_AND_MEMBER },
  oneToOneCount: { answer: answerOneToOneCount, followUpEntities: PERIOD_AND_MEMBER },
  inductionCount: { answer: answerInductionCount, followUpEntities: PERIOD_AND_MEMBER },
  attendance: { answer: answerAttendance, followUpEntities: PERIOD_AND_MEMBER },
  summary: { answer: answerSummary, followUpEntities: PERIOD_AND_MEMBER },
  membershipExpiry: { answer: answerMembershipExpiry, followUpEntities: MEMBER },
  nextMeeting: { answer: answerNextMeeting, followUpEntities: PERIOD },
  chapterLeaders: { answer: answerChapterLeaders },
  chapterInfo: { answer: answerChapterInfo },
  findMember: { answer: answerFindMember, followUpEntities: ['{trade}', '{city}'] },
  suggestOneToOne: { answer: answerSuggestOneToOne, followUpEntities: [] },
  draftThankYou: { answer: answerDraftThankYou, followUpEntities: [...MEMBER, '{amount}'] },
  draftReferral: { answer: answerDraftReferral, followUpEntities: [...MEMBER, '{contact}'] },
  draftOneToOne: { answer: answerDraftOneToOne, followUpEntities: PERIOD_AND_MEMBER },
  scoringRules: { answer: answerScoringRules, followUpEntities: ['{amount}'] },
  tiers: { answer: answerTiers, followUpEntities: [] },
  expiringMembers: { answer: answerExpiringMembers, followUpEntities: PERIOD },
  pendingInvites: { answer: answerPendingInvites },
  chapterTotals: { answer: answerChapterTotals, followUpEntities: PERIOD },
  inactiveMembers: { answer: answerInactiveMembers, followUpEntities: PERIOD },
  chapterAttendance: { answer: answerChapterAttendance, followUpEntities: PERIOD },
};
