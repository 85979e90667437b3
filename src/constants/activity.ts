import type { Period } from '@/types/api';
import type { OutboxKind } from '@/types/outbox';
import type { IconName, Tone } from '@/types/ui';

export interface ActivityIcon {
  icon: IconName;
  tone: Tone;
}

/** Each kind of activity has the same icon and colour on every screen. */
export const ACTIVITY_ICONS = {
  oneToOne: { icon: 'cafe', tone: 'info' },
  referral: { icon: 'paper-plane', tone: 'primary' },
  referralReceived: { icon: 'download', tone: 'success' },
  thankYouNote: { icon: 'heart', tone: 'warning' },
  induction: { icon: 'person-add', tone: 'violet' },
  testimonial: { icon: 'ribbon', tone: 'violet' },
  attendance: { icon: 'checkbox', tone: 'success' },
} as const satisfies Record<string, ActivityIcon>;

export const OUTBOX_ICONS: Record<OutboxKind, ActivityIcon> = {
  createReferral: ACTIVITY_ICONS.referral,
  updateReferralStatus: ACTIVITY_ICONS.referralReceived,
  createThankYouNote: ACTIVITY_ICONS.thankYouNote,
  createOneToOne: ACTIVITY_ICONS.oneToOne,
  createInduction: ACTIVITY_ICONS.induction,
  writeTestimonial: ACTIVITY_ICONS.testimonial,
  markAttendance: ACTIVITY_ICONS.attendance,
};

export const DIRECTION_OPTIONS = [
  { value: 'given', label: 'Given' },
  { value: 'received', label: 'Received' },
] as const;

export const PERIOD_LABELS: Record<Period, string> = { '6m': '6 months', '12m': '12 months', lifetime: 'Lifetime' };
