import type { ScoreKind } from '@/types/api';
import type { Tone } from '@/types/ui';

import { ACTIVITY_ICONS, type ActivityIcon } from './activity';

export const SCORE_KINDS: Record<ScoreKind, ActivityIcon & { label: string; description: string }> = {
  meeting: { ...ACTIVITY_ICONS.oneToOne, label: '1-to-1', description: 'For both members' },
  referralGiven: { ...ACTIVITY_ICONS.referral, label: 'Referral given', description: 'Whether it is won or lost' },
  thankYouReceived: {
    ...ACTIVITY_ICONS.thankYouNote,
    label: 'Thank-you received',
    description: 'For business you generated',
  },
  induction: { ...ACTIVITY_ICONS.induction, label: 'Induction', description: 'For bringing in a member' },
  testimonialWritten: {
    ...ACTIVITY_ICONS.testimonial,
    label: 'Testimonial written',
    description: 'Once for each member',
  },
  attendance: { ...ACTIVITY_ICONS.attendance, label: 'Chapter meeting', description: 'Marked present' },
};

/** The colour of each tier, from the lowest. */
export const TIER_TONES: Tone[] = ['bronze', 'silver', 'gold', 'violet', 'info', 'success', 'danger', 'primary'];
