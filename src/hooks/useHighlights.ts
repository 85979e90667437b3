import { PERSISTED } from '@/config/queryPersister';
import { createHighlight, deleteHighlight, listHighlights, updateHighlight } from '@/services/api/highlights';
import type { CreateHighlight, Highlight, HighlightState, UpdateHighlight } from '@/types/api';
import type { ListQuery } from '@/types/query';
import { formatHighlightStatus, getHighlightState } from '@/utils/highlights';
import { joinDetails } from '@/utils/text';

import { useApiMutation, useCreateMutation, type ApiMutation } from './useApiMutation';
import { useToday } from './useCurrentMember';
import { usePagedQuery } from './usePagedQuery';

export function useHighlights(chapterId: string, state: HighlightState): ListQuery<Highlight> {
  return usePagedQuery({
    queryKey: ['highlights', chapterId, state],
    fetchPage: (cursor) => listHighlights({ chapterId, state, cursor }),
    meta: PERSISTED,
  });
}

export function useCreateHighlight(): ApiMutation<Highlight, CreateHighlight> {
  return useCreateMutation({
    create: createHighlight,
    update: ({ id, chapterId, ...changes }) => updateHighlight(id, changes),
    successMessage: useSavedMessage(),
  });
}

export function useUpdateHighlight(id: string): ApiMutation<Highlight, UpdateHighlight> {
  return useApiMutation({
    mutationFn: (changes: UpdateHighlight) => updateHighlight(id, changes),
    successMessage: useSavedMessage(),
  });
}

export function useDeleteHighlight(id: string): ApiMutation {
  return useApiMutation({ mutationFn: () => deleteHighlight(id), successMessage: 'Highlight deleted' });
}

function useSavedMessage(): (highlight: Highlight) => string {
  const today = useToday();
  return (highlight) => {
    const isLive = getHighlightState(highlight, today) === 'live';
    return joinDetails(
      'Highlight saved',
      isLive ? 'live on Home' : formatHighlightStatus(highlight, today).toLowerCase(),
    );
  };
}
