import { useCurrentRollCall } from '@/hooks/useAttendance';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useMeetingSchedule } from '@/hooks/useMeetings';
import { useMemberOptions } from '@/hooks/useMembers';
import { useOneToOnes } from '@/hooks/useOneToOnes';
import { useReferrals, useThankableReferrals } from '@/hooks/useReferrals';
import { useScoringTable } from '@/hooks/useScoring';
import { useThankYouNotes } from '@/hooks/useThankYouNotes';

/** Keeps current, from launch, the queries that a member needs in a hall with no signal. */
export function OfflinePrefetcher(): null {
  useMemberOptions();
  useScoringTable();
  useReferrals({ direction: 'given' });
  useReferrals({ direction: 'received' });
  useThankableReferrals();
  useThankYouNotes({ direction: 'given' });
  useOneToOnes();
  useMeetingSchedule(useCurrentMember().chapterId);
  useCurrentRollCall();
  return null;
}
