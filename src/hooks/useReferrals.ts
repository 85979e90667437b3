import { ESSENTIAL, PERSISTED } from '@/config/queryPersister';
import { REFERRAL_STATUSES } from '@/constants/referrals';
import { useDependencies } from '@/context/DependenciesContext';
import {
  buildReferralStatusWrite,
  buildReferralWrite,
  deleteReferral,
  getReferral,
  listReferrals,
  updateReferral,
  type ReferralWrite,
} from '@/services/api/referrals';
import type { MemberSummary, Page, QueryOf, Referral, ReferralStatus, UpdateReferral } from '@/types/api';
import type { ListQuery, PagedQueryDefinition, QueryState } from '@/types/query';
import { mergeOutboxRecords } from '@/utils/mergeOutboxRecords';
import { isReferralThankable } from '@/utils/referrals';
import { formatPointsGain, joinDetails } from '@/utils/text';

import { type ApiMutation } from './useApiMutation';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useRunIfActive } from './useCurrentMember';
import { useSubmitWrite } from './useOutbox';
import { useApplyOutboxChanges, useOutboxReferrals, type ListedReferral } from './useOutboxReferrals';
import { usePagedQuery } from './usePagedQuery';
import { useDeleteRecord, useUpdateRecord } from './useRecordMutations';
import { useRecordQuery } from './useRecordQuery';

type ReferralFilter = Omit<QueryOf<'listReferrals'>, 'cursor'>;

export const THANKABLE_FILTER: ReferralFilter = { direction: 'received', thankable: 'true' };

const DOUBLE_TAP_INTERVAL_MS = 400;
const LOST_CONFIRMATION = {
  title: 'Mark as lost?',
  message: 'A closed referral can’t be reopened or thanked. The giver keeps their points.',
  confirmLabel: 'Mark as lost',
  isDestructive: true,
};

const referralKeys = {
  lists: ['referrals', 'list'] as const,
  list: (filter: ReferralFilter) => [...referralKeys.lists, filter] as const,
  detail: (id: string) => ['referrals', 'detail', id] as const,
};

export function getReferralsQuery(filter: ReferralFilter): PagedQueryDefinition<Page<Referral>> {
  return {
    queryKey: referralKeys.list(filter),
    fetchPage: (cursor) => listReferrals({ ...filter, cursor }),
    meta: filter.thankable ? ESSENTIAL : PERSISTED,
  };
}

export function useReferrals(filter: ReferralFilter): ListQuery<ListedReferral> {
  const query = usePagedQuery(getReferralsQuery(filter));
  const applyOutboxChanges = useApplyOutboxChanges();
  const outboxReferrals = useOutboxReferrals().filter(({ type }) => filter.direction === 'given' || type === 'self');
  const data = mergeOutboxRecords(outboxReferrals, query.data)
    ?.map(applyOutboxChanges)
    .filter((referral) => !filter.thankable || isReferralThankable(referral))
    .filter(({ status }) => !filter.status || status === filter.status);
  return { ...query, data };
}

export function useThankableReferrals(): ListQuery<ListedReferral> {
  return useReferrals(THANKABLE_FILTER);
}

export function useReferral(id: string): QueryState<ListedReferral> {
  const query = useRecordQuery({
    id,
    queryKey: referralKeys.detail(id),
    listsKey: referralKeys.lists,
    fetchRecord: getReferral,
    outboxRecords: useOutboxReferrals(),
  });
  const applyOutboxChanges = useApplyOutboxChanges();
  return { ...query, data: query.data && applyOutboxChanges(query.data) };
}

export function useCreateReferral(): (body: ReferralWrite['body'], receiver: MemberSummary) => Promise<void> {
  const submitWrite = useSubmitWrite();
  return (body, receiver) =>
    submitWrite<Referral>(buildReferralWrite(body, receiver), ({ points }) =>
      joinDetails('Referral given', formatPointsGain(points)),
    );
}

/** Moves the referral's status forward. Losing a referral is final, so it asks first. */
export function useReferralStatusAction(referral: Referral): AsyncAction<[status: ReferralStatus]> {
  const { dialogs } = useDependencies();
  const submitWrite = useSubmitWrite();
  const runIfActive = useRunIfActive();
  const { run, isRunning } = useAsyncAction(async (status: ReferralStatus) => {
    if (status === 'closedLost' && !(await dialogs.confirm(LOST_CONFIRMATION))) return;
    await submitWrite(
      buildReferralStatusWrite(referral, status),
      () => `Marked as ${REFERRAL_STATUSES[status].label.toLowerCase()}`,
    );
    // The button now shows the following step, which the second tap of a double tap must not take.
    await new Promise<void>((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  });
  return { run: (status) => runIfActive(() => run(status)), isRunning };
}

export function useUpdateReferral(id: string): ApiMutation<Referral, UpdateReferral> {
  return useUpdateRecord(referralKeys, (changes) => updateReferral(id, changes), 'Referral updated');
}

export function useDeleteReferral(id: string): ApiMutation {
  return useDeleteRecord(referralKeys, id, deleteReferral, 'Referral deleted');
}
