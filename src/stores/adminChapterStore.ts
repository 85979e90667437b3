import { create } from 'zustand';

export interface AdminChapter {
  id: string;
  name: string;
}

interface AdminChapterState {
  chapterByMemberId: Record<string, AdminChapter>;
  chooseChapter(memberId: string, chapter: AdminChapter): void;
}

/** A Super Admin's choice of chapter. It lasts until the app closes. */
export const useAdminChapterStore = create<AdminChapterState>((set) => ({
  chapterByMemberId: {},
  chooseChapter: (memberId, chapter) => set({ chapterByMemberId: { [memberId]: chapter } }),
}));
