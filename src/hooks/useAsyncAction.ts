import { useRef, useState } from 'react';

import { useDependencies } from '@/context/DependenciesContext';
import { showError } from '@/services/feedback';
import type { ConfirmOptions } from '@/types/dependencies';

export interface AsyncAction<Arguments extends unknown[]> {
  run(...args: Arguments): void;
  isRunning: boolean;
}

/** Wraps a button's asynchronous work: a second tap is ignored while it runs, and a failure shows as a toast. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  // State alone would let through two taps that arrive before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await action(...args).catch(showError);
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { run, isRunning };
}

/** A `useAsyncAction` that runs `action` only after the member accepts `confirmation`. */
export function useConfirmedAction(confirmation: ConfirmOptions, action: () => Promise<unknown>): AsyncAction<[]> {
  const { dialogs } = useDependencies();
  return useAsyncAction(async () => {
    if (await dialogs.confirm(confirmation)) await action();
  });
}
