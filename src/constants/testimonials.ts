import type { TestimonialStatus } from '@/types/api';
import type { IconName, Tone } from '@/types/ui';

export const TESTIMONIAL_STATUS_PILLS: Record<TestimonialStatus, { label: string; tone: Tone; icon: IconName }> = {
  requested: { label: 'Requested', tone: 'neutral', icon: 'hourglass-outline' },
  written: { label: 'In review', tone: 'info', icon: 'hourglass-outline' },
  verified: { label: 'Verified', tone: 'success', icon: 'shield-checkmark' },
  hidden: { label: 'Hidden', tone: 'neutral', icon: 'eye-off' },
};
