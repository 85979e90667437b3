import type { ReferralHeat, ReferralStatus, ReferralType } from '@/types/api';
import type { IconName, Tone } from '@/types/ui';

interface PillContent {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export const REFERRAL_TYPES: Record<ReferralType, { label: string; description: string }> = {
  inside: { label: 'Inside', description: 'You, or another member, need their help.' },
  outside: { label: 'Outside', description: 'Someone who is not a member needs their help.' },
  self: { label: 'Self', description: 'Business that you found for yourself through the network.' },
};

export const REFERRAL_HEATS: Record<ReferralHeat, PillContent> = {
  cold: { label: 'Cold', tone: 'info', icon: 'snow' },
  warm: { label: 'Warm', tone: 'warning', icon: 'sunny' },
  hot: { label: 'Hot', tone: 'danger', icon: 'flame' },
};

export const REFERRAL_STATUSES: Record<ReferralStatus, PillContent> = {
  given: { label: 'Given', tone: 'neutral' },
  contacted: { label: 'Contacted', tone: 'violet' },
  inProgress: { label: 'In progress', tone: 'info' },
  closedWon: { label: 'Won', tone: 'success', icon: 'checkmark' },
  closedLost: { label: 'Lost', tone: 'neutral' },
};

/** The step that follows a status, until only closing remains. */
export const NEXT_REFERRAL_STEPS: Partial<Record<ReferralStatus, { status: ReferralStatus; label: string }>> = {
  given: { status: 'contacted', label: 'Mark contacted' },
  contacted: { status: 'inProgress', label: 'Mark in progress' },
};
