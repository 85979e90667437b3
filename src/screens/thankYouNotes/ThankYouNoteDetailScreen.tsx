import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DetailSkeleton } from '@/components/activity/DetailSkeleton';
import { EditActions } from '@/components/activity/EditActions';
import { TextCard } from '@/components/activity/TextCard';
import { MemberLinkRow } from '@/components/members/MemberLinkRow';
import { OutboxEntryBanner } from '@/components/outbox/OutboxEntryBanner';
import { AmountCard } from '@/components/thankYouNotes/AmountCard';
import { DetailRow } from '@/components/ui/DetailRow';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { QueryContent } from '@/components/ui/ScrollContent';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useDeleteThankYouNote, useThankYouNote, type ListedThankYouNote } from '@/hooks/useThankYouNotes';
import type { ThankYouNote } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { formatDate } from '@/utils/dates';
import { formatAmountInWords, formatRupees } from '@/utils/money';
import { formatCount, getFirstName } from '@/utils/text';

export function ThankYouNoteDetailScreen({ route }: ScreenProps<'ThankYouNoteDetail'>): ReactNode {
  const query = useThankYouNote(route.params.id);
  return (
    <Screen header={<ScreenHeader title="Thank-you" />} hasConnectionBanner={!query.data?.outboxEntry}>
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {(note) => <NoteDetail note={note} />}
      </QueryContent>
    </Screen>
  );
}

function NoteDetail({ note }: { note: ListedThankYouNote }): ReactNode {
  const navigation = useNavigation();
  const { mutateAsync: deleteNote } = useDeleteThankYouNote(note.id);
  const { fromMember, toMember, referralId, amountInr, outboxEntry } = note;
  const isAuthor = fromMember.id === useCurrentMember().id;
  const isSelfNote = fromMember.id === toMember.id;
  const counterpart = isAuthor ? toMember : fromMember;

  return (
    <>
      <OutboxEntryBanner entry={outboxEntry} />
      <AmountCard
        label={isAuthor ? 'Business you closed' : 'Business you generated'}
        caption={formatAmountInWords(amountInr)}
      >
        <HeroFigure>{formatRupees(amountInr)}</HeroFigure>
      </AmountCard>
      <RowGroup>
        {!isSelfNote && (
          <MemberLinkRow member={counterpart} title={`${isAuthor ? 'To' : 'From'} ${counterpart.fullName}`} />
        )}
        {referralId !== null && (
          <ListRow
            title={note.referralContactName || 'Referral'}
            subtitle={isSelfNote ? 'Your self referral' : 'Linked referral'}
            leading={<IconDisc icon="link" size={44} />}
            onPress={() => navigation.navigate('ReferralDetail', { id: referralId })}
          />
        )}
      </RowGroup>
      <TextCard label={isAuthor ? 'Your note' : 'Their note'} text={note.note} />
      <RowGroup>
        <DetailRow label="Date" value={formatDate(note.occurredOn)} />
        {!isSelfNote && !outboxEntry && (
          <DetailRow label={isAuthor ? 'They earned' : 'You earned'} value={formatCount(note.points, 'point')} />
        )}
      </RowGroup>
      {isAuthor && !outboxEntry && (
        <EditActions
          recordName="thank-you"
          editableUntil={note.editableUntil}
          deleteConsequence={describeDeletion(note)}
          onEdit={() => navigation.navigate('EditThankYouNote', { note })}
          deleteRecord={deleteNote}
        />
      )}
    </>
  );
}

function describeDeletion({ toMember, points, hasClosedReferral }: ThankYouNote): string {
  const sentences = ['It will be removed for good.'];
  if (points > 0) sentences.push(`${getFirstName(toMember.fullName)} will lose ${formatCount(points, 'point')}.`);
  if (hasClosedReferral) sentences.push('The linked referral will be open again.');
  return sentences.join(' ');
}
