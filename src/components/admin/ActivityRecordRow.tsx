import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PointsGain } from '@/components/score/PointsGain';
import { AppText } from '@/components/ui/AppText';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { RECORD_KIND_LABELS } from '@/constants/activityReview';
import { SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/useCurrentMember';
import type { ActivityRecord } from '@/types/api';
import { describeParties } from '@/utils/activityReview';
import { formatDay } from '@/utils/dates';
import { formatRupees } from '@/utils/money';
import { joinDetails } from '@/utils/text';

/** The title names two members, so it takes the row's whole width and as many lines as it needs. */
export function ActivityRecordRow({ record, onPress }: { record: ActivityRecord; onPress(): void }): ReactNode {
  const details = joinDetails(
    record.amountInr ? formatRupees(record.amountInr) : RECORD_KIND_LABELS[record.kind],
    formatDay(record.occurredOn, useToday()),
  );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconDisc {...ACTIVITY_ICONS[record.kind]} />
      <Column fill>
        <AppText variant="bodyStrong">{describeParties(record)}</AppText>
        <Row wrap gap="xs" justify="space-between">
          <AppText variant="caption" color="textTertiary">
            {details}
          </AppText>
          {record.voidedByName ? <Pill label="Voided" tone="danger" /> : <PointsGain points={record.points} />}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
