import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Layout';
import { useToday } from '@/hooks/useCurrentMember';
import type { MemberSummary } from '@/types/api';
import { formatDay } from '@/utils/dates';
import { getNameLineCount } from '@/utils/lineBreaks';

const NAME_LINE_LENGTH = 10;

interface BylineProps {
  member: MemberSummary;
  date: string;
  isSelfReferral: boolean;
}

/** The other party and the date, at the foot of a card. It fills the row that holds it. */
export function Byline({ member, date, isSelfReferral }: BylineProps): ReactNode {
  const today = useToday();
  return (
    <Row fill>
      <Avatar member={member} size={34} />
      <Column fill>
        <AppText
          variant="captionStrong"
          color="textSecondary"
          numberOfLines={getNameLineCount(member.fullName, NAME_LINE_LENGTH)}
        >
          {isSelfReferral ? 'Self referral' : member.fullName}
        </AppText>
        <AppText variant="caption" color="textTertiary">
          {formatDay(date, today)}
        </AppText>
      </Column>
    </Row>
  );
}
