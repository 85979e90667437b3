import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { NEXT_REFERRAL_STEPS, REFERRAL_STATUSES } from '@/constants/referrals';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useToday } from '@/hooks/useCurrentMember';
import type { Referral } from '@/types/api';
import type { IconName } from '@/types/ui';
import { formatTimestamp } from '@/utils/dates';
import { isReferralOpen } from '@/utils/referrals';

interface TimelineStep {
  label: string;
  detail: string;
  /** Set for a step that has been reached. */
  icon?: IconName;
}

function buildSteps(referral: Referral, today: string): TimelineStep[] {
  const steps = referral.statusLog.map(({ status, at }): TimelineStep => ({
    label: REFERRAL_STATUSES[status].label,
    detail: formatTimestamp(at, today),
    icon: status === 'closedLost' ? 'close' : 'checkmark',
  }));
  for (let next = NEXT_REFERRAL_STEPS[referral.status]; next; next = NEXT_REFERRAL_STEPS[next.status]) {
    steps.push({ label: REFERRAL_STATUSES[next.status].label, detail: 'Not yet' });
  }
  if (isReferralOpen(referral)) steps.push({ label: 'Closed', detail: 'Won or lost' });
  return steps;
}

export function ReferralTimeline({ referral }: { referral: Referral }): ReactNode {
  const styles = useStyles();
  const steps = buildSteps(referral, useToday());
  return (
    <Card>
      <SectionLabel>Timeline</SectionLabel>
      <View>
        {steps.map(({ label, detail, icon }, index) => {
          const hasNextStep = index < steps.length - 1;
          return (
            <Row key={label} gap="md" align="stretch" accessible>
              <Column align="center">
                <View style={[styles.marker, icon && styles.reachedMarker]}>
                  {icon && <Icon name={icon} size={14} color="onPrimary" />}
                </View>
                {hasNextStep && <View style={styles.connector} />}
              </Column>
              <Column fill style={hasNextStep && styles.stepText}>
                <AppText variant="bodyStrong" color={icon ? 'text' : 'textTertiary'}>
                  {label}
                </AppText>
                <AppText variant="caption" color="textTertiary">
                  {detail}
                </AppText>
              </Column>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  reachedMarker: { borderColor: colors.primary, backgroundColor: colors.primary },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  stepText: { paddingBottom: SPACING.md },
}));
