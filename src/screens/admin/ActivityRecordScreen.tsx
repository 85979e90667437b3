import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { DetailRow } from '@/components/ui/DetailRow';
import { FormSheet } from '@/components/ui/FormSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { RECORD_KIND_LABELS } from '@/constants/activityReview';
import { MEMBERSHIP_EXPIRED_MESSAGE } from '@/constants/messages';
import { useVoidRecord } from '@/hooks/useAdmin';
import { useCurrentMember, useIsMembershipExpired } from '@/hooks/useCurrentMember';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { MAX_VOID_REASON_LENGTH, voidRecordSchema } from '@/schemas/voidRecord';
import type { ActivityRecord } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { describeParties, describePointsLoss } from '@/utils/activityReview';
import { formatDate } from '@/utils/dates';
import { formatRupees } from '@/utils/money';
import { formatNumber, joinDetails } from '@/utils/text';

export function ActivityRecordScreen({ route }: ScreenProps<'ActivityRecord'>): ReactNode {
  const { record } = route.params;
  const refusal = useVoidRefusal(record);
  if (!record.voidedByName && !refusal) return <VoidRecordSheet record={record} />;

  return (
    <Sheet title={RECORD_KIND_LABELS[record.kind]} subtitle={describeParties(record)}>
      <RowGroup>
        {record.amountInr ? <DetailRow label="Amount" value={formatRupees(record.amountInr)} /> : null}
        <DetailRow label="Date" value={formatDate(record.occurredOn)} />
        {record.voidedByName ? (
          <DetailRow label="Voided by" value={record.voidedByName} />
        ) : (
          <DetailRow label="Points" value={formatNumber(record.points)} />
        )}
        {record.voidReason ? <DetailRow label="Reason" value={record.voidReason} /> : null}
      </RowGroup>
      {refusal && !record.voidedByName ? <Banner tone="neutral" icon="lock-closed-outline" message={refusal} /> : null}
    </Sheet>
  );
}

function VoidRecordSheet({ record }: { record: ActivityRecord }): ReactNode {
  const details = joinDetails(record.amountInr && formatRupees(record.amountInr), formatDate(record.occurredOn));
  const { mutateAsync: voidRecord } = useVoidRecord(record);
  const form = useForm({ resolver: yupResolver(voidRecordSchema), defaultValues: { reason: '' } });
  const formSubmit = useFormSubmit(form, { save: ({ reason }) => voidRecord(reason) });
  return (
    <FormSheet
      {...formSubmit}
      title={`Void ${RECORD_KIND_LABELS[record.kind].toLowerCase()}?`}
      subtitle={`${describeParties(record)}\n${details}`}
      submitLabel="Void and notify"
      isDestructive
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason for voiding"
        placeholder="Such as “Logged twice”"
        multiline
        characterLimit={MAX_VOID_REASON_LENGTH}
      />
      <Banner
        tone="warning"
        icon="warning-outline"
        message={`${describePointsLoss(record)}. The members see your reason, and this can’t be undone.`}
      />
    </FormSheet>
  );
}

/** Why the signed-in leader cannot void the record, or undefined when they can. */
function useVoidRefusal({ author, counterpart }: ActivityRecord): string | undefined {
  const { id, role } = useCurrentMember();
  const isExpired = useIsMembershipExpired();
  if (role === 'superAdmin') return undefined;
  if (isExpired) return MEMBERSHIP_EXPIRED_MESSAGE;
  return [author.id, counterpart.id].includes(id)
    ? 'You’re part of this record, so only another leader can void it.'
    : undefined;
}
