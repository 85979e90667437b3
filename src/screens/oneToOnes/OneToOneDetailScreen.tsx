import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DetailSkeleton } from '@/components/activity/DetailSkeleton';
import { EditActions } from '@/components/activity/EditActions';
import { TextCard } from '@/components/activity/TextCard';
import { MemberLinkRow } from '@/components/members/MemberLinkRow';
import { OneToOneHero } from '@/components/oneToOnes/OneToOneHero';
import { OutboxEntryBanner } from '@/components/outbox/OutboxEntryBanner';
import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { QueryContent } from '@/components/ui/ScrollContent';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useDeleteOneToOne, useOneToOne, type ListedOneToOne } from '@/hooks/useOneToOnes';
import type { ScreenProps } from '@/types/navigation';
import { getPartner } from '@/utils/activity';
import { formatCount, getFirstName } from '@/utils/text';

export function OneToOneDetailScreen({ route }: ScreenProps<'OneToOneDetail'>): ReactNode {
  const query = useOneToOne(route.params.id);
  return (
    <Screen header={<ScreenHeader title="1-to-1" />} hasConnectionBanner={!query.data?.outboxEntry}>
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {(oneToOne) => <OneToOneDetail oneToOne={oneToOne} />}
      </QueryContent>
    </Screen>
  );
}

function OneToOneDetail({ oneToOne }: { oneToOne: ListedOneToOne }): ReactNode {
  const navigation = useNavigation();
  const { id: memberId } = useCurrentMember();
  const { mutateAsync: deleteOneToOne } = useDeleteOneToOne(oneToOne.id);
  const { fromMember, outboxEntry } = oneToOne;
  const isAuthor = fromMember.id === memberId;
  const partner = getPartner(oneToOne, memberId);
  const pointsLabel = formatCount(oneToOne.points, 'point');

  return (
    <>
      <OutboxEntryBanner entry={outboxEntry} />
      <OneToOneHero oneToOne={oneToOne} />
      <RowGroup>
        <MemberLinkRow member={partner} title={`With ${partner.fullName}`} />
      </RowGroup>
      <TextCard label="Topics" text={oneToOne.topics} />
      <RowGroup>
        <DetailRow label="Logged by" value={isAuthor ? 'You' : fromMember.fullName} />
        {!outboxEntry && <DetailRow label="You each earned" value={pointsLabel} />}
      </RowGroup>
      {isAuthor && !outboxEntry && (
        <EditActions
          recordName="1-to-1"
          editableUntil={oneToOne.editableUntil}
          deleteConsequence={`It will be removed for good, and you and ${getFirstName(partner.fullName)} will each lose ${pointsLabel}.`}
          onEdit={() => navigation.navigate('EditOneToOne', { oneToOne })}
          deleteRecord={deleteOneToOne}
        />
      )}
    </>
  );
}
