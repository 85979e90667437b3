import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column, Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useCurrentMember, useToday } from '@/hooks/useCurrentMember';
import type { AuditEvent } from '@/types/api';
import { formatAuditChange, getAuditHeading } from '@/utils/auditEvents';
import { formatTimestamp } from '@/utils/dates';

export function AuditEventRow({ event }: { event: AuditEvent }): ReactNode {
  const today = useToday();
  const actorName = useCurrentMember().id === event.actor.id ? 'you' : event.actor.fullName;
  const { title, icon, tone } = getAuditHeading(event);
  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <IconDisc icon={icon} tone={tone} />
      <Column fill>
        <AppText variant="bodyStrong">{title}</AppText>
        {event.changes.map((change) => (
          <AppText key={change.field} variant="caption" color="textSecondary">
            {formatAuditChange(change)}
          </AppText>
        ))}
        <AppText variant="caption" color="textTertiary">
          {`By ${actorName} · ${formatTimestamp(event.createdAt, today)}`}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
