import { create } from 'zustand';

/** Whether the last request got an answer from the API. A phone can be connected to a network that leads nowhere. */
export const useReachabilityStore = create<{ isApiReachable: boolean }>(() => ({ isApiReachable: true }));
