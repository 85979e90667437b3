import type { Member } from '@/types/api';
import type { ListQuery } from '@/types/query';
import { matchesSearch } from '@/utils/search';

import { useIsOnline } from './useConnection';
import { useCurrentMember } from './useCurrentMember';
import { useDebouncedValue } from './useDebouncedValue';
import { useMemberOptions, useMemberSearch } from './useMembers';

interface PickerMembers {
  /** Empty during a search. */
  recentMembers: Member[];
  /** Everyone else: the chapter's members, then those of other chapters. */
  query: ListQuery<Member>;
}

function excludeMembers(members: Member[], excludedMembers: Member[]): Member[] {
  const excludedIds = new Set(excludedMembers.map(({ id }) => id));
  return members.filter(({ id }) => !excludedIds.has(id));
}

/** Lists each person once. The cached roster answers at once and offline; worldwide matches follow when they arrive. */
export function usePickerMembers(search: string, isChapterOnly: boolean): PickerMembers {
  const currentMember = useCurrentMember();
  const { data: options, error, isPaused, refetch } = useMemberOptions();
  const isWorldwide = useIsOnline() && !isChapterOnly && search !== '';
  const debouncedSearch = useDebouncedValue(search);
  const isRequested = isWorldwide && debouncedSearch === search;
  const worldwideQuery = useMemberSearch({ scope: 'worldwide', search }, { enabled: isRequested });

  const excludedMembers = isChapterOnly ? [] : [currentMember];
  const recentMembers = (options?.recent ?? []).filter(
    ({ chapterId, status }) => chapterId === currentMember.chapterId || (!isChapterOnly && status !== 'invited'),
  );
  const otherMembers = excludeMembers(options?.chapter ?? [], [...excludedMembers, ...recentMembers]);
  if (search === '') return { recentMembers, query: { data: options && otherMembers, error, isPaused, refetch } };

  const cachedMatches = [...recentMembers, ...otherMembers].filter(({ fullName, businessName, speciality, city }) =>
    matchesSearch(search, [fullName, businessName, speciality, city]),
  );
  if (!isWorldwide) return { recentMembers: [], query: { data: options && cachedMatches, error, isPaused, refetch } };

  const matches = [
    ...cachedMatches,
    ...excludeMembers(worldwideQuery.data ?? [], [...excludedMembers, ...cachedMatches]),
  ];
  const hasResult = matches.length > 0 || worldwideQuery.data !== undefined;
  return { recentMembers: [], query: { ...worldwideQuery, data: hasResult ? matches : undefined } };
}
