import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface AdminChapter {
  id: string;
  name: string;
}

interface AdminChapterState {
  chapterByMemberId: Record<string, AdminChapter>;
  chooseChapter(memberId: string, chapter: AdminChapter): void;
}

/** A Super Admin's choice of chapter. */
export const useAdminChapterStore = create<AdminChapterState>()(
  persist(
    (set) => ({
      chapterByMemberId: {},
      chooseChapter: (memberId, chapter) => set({ chapterByMemberId: { [memberId]: chapter } }),
    }),
    { name: 'mandali.adminChapter', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
