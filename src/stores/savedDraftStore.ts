import { create } from 'zustand';

/** The id of the record saved from each of the assistant's drafts, by the draft's key. */
export const useSavedDraftStore = create<Record<string, string | undefined>>(() => ({}));
