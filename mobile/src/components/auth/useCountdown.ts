import { useEffect, useState } from 'react';

export interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Reads the clock on each tick, because timers stop while the app is in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const startedAt = Date.now();
      const timer = setInterval(() => {
        const elapsedSeconds = Math.round((Date.now() - startedAt) / 1_000);
        setRemainingSeconds(Math.max(durationSeconds - elapsedSeconds, 0));
      }, 1_000);
      return () => clearInterval(timer);
    }
  }, [isRunning, durationSeconds]);

  return { remainingSeconds, restartCountdown: () => setRemainingSeconds(durationSeconds) };
}
