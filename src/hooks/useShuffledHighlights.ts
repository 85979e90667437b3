import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { PERSISTED } from '@/config/queryPersister';
import type { Highlight } from '@/types/api';
import { getHighlightState, shuffleIds } from '@/utils/highlights';

import { useToday } from './useCurrentMember';

/** The last order is kept in the persisted cache, so the next launch has it before its first render. */
const shownOrderKey = ['shownHighlightOrder'] as const;

/** The highlights that are live today, in a random order that changes only with `refreshCount` or with their ids. */
export function useShuffledHighlights(highlights: Highlight[], refreshCount: number): Highlight[] {
  const queryClient = useQueryClient();
  const today = useToday();
  const liveHighlights = highlights.filter((highlight) => getHighlightState(highlight, today) === 'live');
  const ids = liveHighlights.map(({ id }) => id).sort();
  const shuffleKey = [refreshCount, ...ids].join();

  const [shown, setShown] = useState(() => ({
    shuffleKey,
    order: shuffleIds(ids, queryClient.getQueryData<string[]>(shownOrderKey) ?? []),
  }));
  if (shown.shuffleKey !== shuffleKey) setShown({ shuffleKey, order: shuffleIds(ids, shown.order) });

  useEffect(() => {
    queryClient.setQueryDefaults(shownOrderKey, { meta: PERSISTED });
    queryClient.setQueryData(shownOrderKey, shown.order);
  }, [queryClient, shown.order]);

  return shown.order.flatMap((id) => liveHighlights.filter((highlight) => highlight.id === id));
}
