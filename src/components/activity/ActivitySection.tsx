import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { ActivityParams, ActivitySectionName } from '@/types/navigation/core';

/** What the Activity tab gives to the section that it shows. */
export interface ActivitySectionProps extends ActivityParams {
  onChange(params: ActivityParams): void;
  /** Opens the section's form, or shows the expiry message. */
  onAdd(): void;
}

export interface ActivitySection {
  value: ActivitySectionName;
  label: string;
  addLabel: string;
  /** What the header's filter button offers. Without it there is no button. */
  filterBy?: 'status' | 'period';
  formRouteName: 'ReferralForm' | 'ThankYouNoteForm' | 'OneToOneForm' | 'TestimonialForm' | 'InductionForm';
  /** The segment that lists what the form adds, for a section that has segments. */
  newRecordSegment?: ActivityParams['segment'];
  Content: ComponentType<ActivitySectionProps>;
}

/** Holds a section's segmented control between the tab's chips and the list. */
export function SectionControls({ children }: PropsWithChildren): ReactNode {
  return (
    <Column gap="md" style={styles.controls}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md } });
