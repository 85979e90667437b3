import type { IconName, Tone } from '@/types/ui';

import { ACTIVITY_ICONS } from './activity';

export const MAX_MESSAGE_LENGTH = 2000;

interface StarterQuestion {
  text: string;
  icon: IconName;
  tone: Tone;
}

const NEXT_TIER: StarterQuestion = { text: 'How do I reach the next tier?', icon: 'trophy', tone: 'warning' };
const FIND_MEMBER: StarterQuestion = { text: 'Find a chartered accountant', icon: 'search', tone: 'primary' };
const NEXT_ONE_TO_ONE: StarterQuestion = { text: 'Whom should I meet next?', ...ACTIVITY_ICONS.oneToOne };

export const STARTER_QUESTIONS = {
  member: [
    NEXT_TIER,
    { text: 'Which referrals are still open?', ...ACTIVITY_ICONS.referralReceived },
    NEXT_ONE_TO_ONE,
    FIND_MEMBER,
    { text: 'Tips for my weekly pitch', icon: 'mic', tone: 'violet' },
  ],
  leader: [
    { text: 'How did the chapter do last month?', icon: 'stats-chart', tone: 'success' },
    { text: 'Who is due to renew?', icon: 'hourglass', tone: 'danger' },
    NEXT_TIER,
    NEXT_ONE_TO_ONE,
    FIND_MEMBER,
  ],
  expired: [
    { text: 'How do I renew my membership?', icon: 'refresh', tone: 'warning' },
    { text: 'Who are my chapter’s leaders?', icon: 'people', tone: 'info' },
    { text: 'My summary', icon: 'stats-chart', tone: 'success' },
    FIND_MEMBER,
  ],
} satisfies Record<string, StarterQuestion[]>;
