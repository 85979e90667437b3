import type { ActivitySection } from '@/components/activity/ActivitySection';
import { InductionsSection } from '@/components/inductions/InductionsSection';

export const inductionSections: ActivitySection[] = [
  {
    value: 'inductions',
    label: 'Inductions',
    addLabel: 'New induction',
    filterBy: 'period',
    openForm: (navigation) => navigation.navigate('InductionForm'),
    Content: InductionsSection,
  },
];
