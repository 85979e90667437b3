import { useNavigation } from '@react-navigation/native';

import { SEARCH_GC_TIME_MS } from '@/constants/timings';
import { createChapter, listChapters, updateChapter } from '@/services/api/chapters';
import { updateMeetingDefaults } from '@/services/api/meetings';
import { useAdminChapterStore } from '@/stores/adminChapterStore';
import { registerPickerCallback } from '@/stores/pickerCallbacks';
import type { Chapter, CreateChapter, UpdateChapter } from '@/types/api';
import type { ListQuery } from '@/types/query';

import { useAdminChapter } from './useAdminChapter';
import { useApiMutation, useCreateMutation, type ApiMutation } from './useApiMutation';
import { useCurrentMember } from './useCurrentMember';
import { usePagedQuery } from './usePagedQuery';

export function useChapters(search: string): ListQuery<Chapter> {
  return usePagedQuery({
    queryKey: ['chapters', search],
    fetchPage: (cursor) => listChapters({ search, cursor }),
    gcTime: search ? SEARCH_GC_TIME_MS : Infinity,
    keepsPreviousData: true,
  });
}

/** Returns a function that opens the chapter picker. `onSelect` runs only if a chapter is chosen. */
export function useChapterPicker(): (
  title: string,
  currentChapterId: string,
  onSelect: (chapter: Chapter) => void,
) => void {
  const navigation = useNavigation();
  return (title, currentChapterId, onSelect) =>
    navigation.navigate('ChapterPicker', { title, currentChapterId, callbackId: registerPickerCallback(onSelect) });
}

/** Returns a function with which a Super Admin chooses the chapter that the Admin screens show. */
export function useChooseAdminChapter(): (chapter: Chapter) => void {
  const member = useCurrentMember();
  const chooseChapter = useAdminChapterStore((state) => state.chooseChapter);
  return ({ id, name }) => chooseChapter(member.id, { id, name });
}

/** A new chapter becomes the one that Admin shows, because its members are added next. */
export function useCreateChapter(): ApiMutation<Chapter, CreateChapter> {
  return useCreateMutation({
    create: createChapter,
    update: async ({ id, defaultWeekday, defaultTime, ...changes }) => {
      await updateMeetingDefaults(id, { defaultWeekday, defaultTime, venue: '' });
      return updateChapter(id, changes);
    },
    successMessage: ({ name }) => `${name} created · add its members next`,
    updateCache: useChooseAdminChapter(),
  });
}

export function useUpdateChapter(id: string): ApiMutation<Chapter, UpdateChapter> {
  const isShownInAdmin = useAdminChapter().id === id;
  const chooseAdminChapter = useChooseAdminChapter();
  return useApiMutation({
    mutationFn: (changes) => updateChapter(id, changes),
    successMessage: 'Chapter updated',
    updateCache: isShownInAdmin ? chooseAdminChapter : undefined,
  });
}
