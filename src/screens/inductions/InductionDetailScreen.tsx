import type { ReactNode } from 'react';

import { DetailSkeleton } from '@/components/activity/DetailSkeleton';
import { EditActions } from '@/components/activity/EditActions';
import { InductionDecisionButtons } from '@/components/inductions/InductionDecisionButtons';
import { InductionSummary } from '@/components/inductions/InductionSummary';
import { OutboxEntryBanner } from '@/components/outbox/OutboxEntryBanner';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { QueryContent } from '@/components/ui/ScrollContent';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useDeleteInduction, useInduction, type ListedInduction } from '@/hooks/useInductions';
import type { CurrentMember, Induction } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

export function InductionDetailScreen({ route, navigation }: ScreenProps<'InductionDetail'>): ReactNode {
  const member = useCurrentMember();
  const query = useInduction(route.params.id);
  const { mutateAsync: deleteInduction } = useDeleteInduction(route.params.id);

  return (
    <Screen header={<ScreenHeader title="Induction" />} hasConnectionBanner={!query.data?.outboxEntry}>
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {(induction) => (
          <>
            <OutboxEntryBanner entry={induction.outboxEntry} />
            <InductionSummary induction={induction} />
            {induction.createdBy === member.id && induction.status !== 'rejected' && !induction.outboxEntry && (
              <EditActions
                recordName="induction"
                editableUntil={induction.editableUntil}
                deleteConsequence={describeDeletion(induction)}
                onEdit={() => navigation.navigate('EditInduction', { induction })}
                deleteRecord={deleteInduction}
              />
            )}
          </>
        )}
      </QueryContent>
      {query.data && canDecide(member, query.data) && (
        <ScreenFooter>
          <InductionDecisionButtons induction={query.data} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

function canDecide({ role, chapterId }: CurrentMember, induction: ListedInduction): boolean {
  const isChapterLeader = role === 'superAdmin' || (role !== 'member' && chapterId === induction.chapterId);
  return isChapterLeader && induction.status === 'pendingApproval' && !induction.outboxEntry;
}

function describeDeletion({ newMember, status }: Induction): string {
  const inviteOutcome = status === 'pendingApproval' ? 'won’t be invited' : 'stays on the roster';
  return `Its points will be reversed, and ${newMember.fullName} ${inviteOutcome}.`;
}
