import type { ActivitySection } from '@/components/activity/ActivitySection';

export const testimonialSections: ActivitySection[] = [];
