import { useEffect, useState } from 'react';

/** Counts down from `durationSeconds` by the clock, so time spent in the mail app counts too. */
export function useCountdown(durationSeconds: number): { remainingSeconds: number; restart(): void } {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(0, Math.floor((currentTime - startTime) / 1000));
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return {
    remainingSeconds: isRunning ? durationSeconds - elapsedSeconds : 0,
    restart: () => setStartTime(Date.now()),
  };
}
