import { useAdminChapterStore, type AdminChapter } from '@/stores/adminChapterStore';

import { useCurrentMember } from './useCurrentMember';

/** The chapter that the Admin screens show: a leader's own, or the one that a Super Admin has chosen. */
export function useAdminChapter(): AdminChapter {
  const member = useCurrentMember();
  const chosenChapter = useAdminChapterStore((state) => state.chapterByMemberId[member.id]);
  return member.role === 'superAdmin' && chosenChapter
    ? chosenChapter
    : { id: member.chapterId, name: member.chapterName };
}
