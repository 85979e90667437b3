import { focusManager } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';

interface RefreshCount {
  refreshCount: number;
  refresh(): Promise<unknown>;
}

/** Counts the refreshes that the member causes: each call of `refresh`, and each return to the app. */
export function useRefreshCount(refetch: () => Promise<unknown>): RefreshCount {
  const [refreshCount, incrementCount] = useReducer((count: number) => count + 1, 0);
  useEffect(() => focusManager.subscribe((isFocused) => isFocused && incrementCount()), []);
  return {
    refreshCount,
    refresh: () => {
      incrementCount();
      return refetch();
    },
  };
}
