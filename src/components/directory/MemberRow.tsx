import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { MEMBER_STATUS_PILLS } from '@/constants/members';
import { SPACING } from '@/constants/theme';
import type { Member } from '@/types/api';
import { matchesSearch } from '@/utils/search';
import { joinDetails } from '@/utils/text';

export interface MemberRowProps {
  member: Member;
  showsChapter?: boolean;
  search?: string;
  /** Disables the row, and takes the place of the member's business. */
  disabledReason?: string;
  /** A button beside the row, outside its touch target. */
  control?: ReactNode;
  onPress(): void;
}

/** The business name, or the speciality when that is what explains the match. */
function getDescription({ fullName, businessName, speciality, city }: Member, search = ''): string {
  return matchesSearch(search, [fullName, businessName, city])
    ? businessName || speciality
    : speciality || businessName;
}

/** A member in the directory or the picker. Each detail keeps to one line, so that the list is quick to scan. */
export function MemberRow({
  member,
  showsChapter,
  search,
  disabledReason,
  control,
  onPress,
}: MemberRowProps): ReactNode {
  const description = disabledReason ?? getDescription(member, search);
  return (
    <Row>
      <Touchable onPress={onPress} disabled={disabledReason !== undefined} style={styles.target}>
        <Avatar member={member} />
        <Column fill>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {member.fullName}
          </AppText>
          {description !== '' && (
            <AppText variant="caption" color="textTertiary" numberOfLines={disabledReason ? undefined : 1}>
              {description}
            </AppText>
          )}
          {showsChapter && (
            <AppText variant="captionStrong" color="primary" numberOfLines={1}>
              {joinDetails(member.chapterName, !member.chapterName.includes(member.city) && member.city)}
            </AppText>
          )}
        </Column>
        {member.status !== 'active' && <Pill {...MEMBER_STATUS_PILLS[member.status]} />}
      </Touchable>
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
