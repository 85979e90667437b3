import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { FigureRow } from '@/components/ui/FigureRow';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { MemberSummary } from '@/types/api';

interface ReportRowProps extends Pick<ComponentProps<typeof FigureRow>, 'figures'> {
  member: Pick<MemberSummary, 'fullName' | 'photoUrl'> & { memberId: string };
  /** Below the name. */
  detail: ReactNode;
  mainFigure: string;
}

/** One member's figures. It opens their profile, from which a leader can call them. */
export function ReportRow({ member, detail, mainFigure, figures }: ReportRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Profile', { memberId: member.memberId })} style={styles.row}>
      <Row gap="md">
        <Avatar member={member} size={40} />
        <Column fill>
          <Row gap="md">
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {member.fullName}
            </AppText>
            <AppText variant="heading" isTabular>
              {mainFigure}
            </AppText>
          </Row>
          <Column align="flex-start">{detail}</Column>
        </Column>
      </Row>
      <FigureRow figures={figures} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.sm, paddingVertical: SPACING.md }, name: { flex: 1 } });
