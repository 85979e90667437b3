import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { ROSTER_ACTIONS } from '@/constants/roster';
import { SPACING } from '@/constants/theme';
import type { RosterImportRow, RosterMember } from '@/types/api';
import { formatAuditChange } from '@/utils/auditEvents';
import { formatPhone } from '@/utils/contactLinks';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export function RosterRow({ row }: { row: RosterImportRow }): ReactNode {
  const { rowNumber, action, member, changes, message } = row;
  return (
    <Column accessible gap="xs" style={styles.row}>
      <Row align="flex-start">
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {member?.fullName || 'Name not read'}
        </AppText>
        <Pill {...ROSTER_ACTIONS[action]} />
      </Row>
      <AppText variant="caption" color="textTertiary" numberOfLines={2}>
        {joinDetails(`Row ${rowNumber}`, member?.email)}
      </AppText>
      {action === 'create' && member && (
        <AppText variant="caption" color="textSecondary">
          {describeNewMember(member)}
        </AppText>
      )}
      {changes?.map((change) => (
        <AppText key={change.field} variant="caption" color="info">
          {formatAuditChange(change)}
        </AppText>
      ))}
      {message?.split('\n').map((cause) => (
        <AppText key={cause} variant="caption" color="danger">
          {cause}
        </AppText>
      ))}
    </Column>
  );
}

function describeNewMember({ businessName, speciality, phone, joinedOn, membershipExpiry }: RosterMember): string {
  const profile = joinDetails(businessName, speciality);
  const membership = joinDetails(
    joinedOn && `Joined ${formatDate(joinedOn)}`,
    membershipExpiry && `until ${formatDate(membershipExpiry)}`,
  );
  return [profile, phone && formatPhone(phone), membership].filter(Boolean).join('\n');
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md }, name: { flex: 1 } });
