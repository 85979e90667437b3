import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useScoringRule } from '@/hooks/useScoring';
import { getAmountError, type ThankYouNoteValues } from '@/schemas/thankYouNote';
import type { MemberSummary } from '@/types/api';
import { getFirstName } from '@/utils/text';
import { describeNotePoints } from '@/utils/thankYouNotes';

interface NotePointsBannerProps {
  control: Control<ThankYouNoteValues>;
  toMember: MemberSummary | undefined;
}

/** What the note being written will earn. It follows the amount as it is typed. */
export function NotePointsBanner({ control, toMember }: NotePointsBannerProps): ReactNode {
  const amount = useWatch({ control, name: 'amountInr' });
  const rule = useScoringRule('thankYouReceived');
  const isSelfNote = toMember?.id === useCurrentMember().id;
  const recipientName = toMember ? getFirstName(toMember.fullName) : 'The member you thank';
  const message = isSelfNote
    ? 'This counts as business you closed. A note to yourself earns no points.'
    : describeNotePoints(recipientName, rule, getAmountError(amount) ? undefined : amount);
  return <Banner icon="sparkles" message={message} />;
}
