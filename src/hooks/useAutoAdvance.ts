import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAccessibilitySetting } from './useAccessibilitySetting';
import { useIsAppInForeground } from './useAppState';

const ADVANCE_INTERVAL_MS = 5000;

/**
 * Calls `onAdvance` at an interval while `isEnabled`. It pauses under another screen, in the background, with a
 * screen reader and with Reduce Motion.
 */
export function useAutoAdvance(isEnabled: boolean, onAdvance: () => void): void {
  const isFocused = useIsFocused();
  const isInForeground = useIsAppInForeground();
  const hasScreenReader = useAccessibilitySetting('screenReader');
  const isMotionReduced = useAccessibilitySetting('reduceMotion');
  const isRunning = isEnabled && isFocused && isInForeground && !hasScreenReader && !isMotionReduced;

  const advance = useEffectEvent(onAdvance);
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => advance(), ADVANCE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
}
