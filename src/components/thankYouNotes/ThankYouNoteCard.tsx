import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Byline } from '@/components/activity/Byline';
import { PointsPill } from '@/components/activity/PointsPill';
import { TextPreview } from '@/components/activity/TextPreview';
import { OutboxPill } from '@/components/outbox/OutboxPill';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Layout';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import type { ListedThankYouNote } from '@/hooks/useThankYouNotes';
import { formatRupees } from '@/utils/money';

export function ThankYouNoteCard({ note }: { note: ListedThankYouNote }): ReactNode {
  const navigation = useNavigation();
  const isAuthor = note.fromMemberId === useCurrentMember().id;
  return (
    <Card onPress={() => navigation.navigate('ThankYouNoteDetail', { id: note.id })}>
      <Column gap="xs">
        <Row justify="space-between" wrap>
          <AppText variant="heading">{formatRupees(note.amountInr)}</AppText>
          <OutboxPill entry={note.outboxEntry} fallback={!isAuthor && <PointsPill points={note.points} />} />
        </Row>
        {note.referralContactName ? (
          <AppText variant="captionStrong" color="primary" numberOfLines={1}>
            {`Referral: ${note.referralContactName}`}
          </AppText>
        ) : null}
        <TextPreview text={note.note} />
      </Column>
      <Divider />
      <Row>
        <Byline
          member={isAuthor ? note.toMember : note.fromMember}
          date={note.occurredOn}
          isSelfReferral={note.fromMemberId === note.toMemberId}
        />
      </Row>
    </Card>
  );
}
