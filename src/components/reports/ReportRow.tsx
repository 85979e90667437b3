import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { FigureRow } from '@/components/ui/FigureRow';
import { Column, Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import type { MemberSummary } from '@/types/api';

interface ReportRowProps extends Pick<ComponentProps<typeof FigureRow>, 'figures'> {
  member: Pick<MemberSummary, 'fullName' | 'photoUrl'>;
  /** Below the name. */
  detail: ReactNode;
  mainFigure: string;
}

export function ReportRow({ member, detail, mainFigure, figures }: ReportRowProps): ReactNode {
  return (
    <Column accessible role="listitem" gap="sm" style={styles.row}>
      <Row gap="md">
        <Avatar member={member} size={40} />
        <Column fill align="flex-start">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {member.fullName}
          </AppText>
          {detail}
        </Column>
        <AppText variant="heading" isTabular>
          {mainFigure}
        </AppText>
      </Row>
      <FigureRow figures={figures} />
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
