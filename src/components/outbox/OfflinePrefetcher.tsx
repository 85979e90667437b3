import { useMemberOptions } from '@/hooks/useMembers';
import { useReferrals } from '@/hooks/useReferrals';
import { useScoringTable } from '@/hooks/useScoring';

/** Keeps current, from launch, the queries that a member needs in a hall with no signal. */
export function OfflinePrefetcher(): null {
  useMemberOptions();
  useScoringTable();
  useReferrals({ direction: 'given' });
  useReferrals({ direction: 'received' });
  return null;
}
