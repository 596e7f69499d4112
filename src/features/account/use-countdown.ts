import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 500;

interface Countdown {
  remainingSeconds: number;
  startCountdown: (durationSeconds: number) => void;
}

/** Counts against the clock, because timers stop while the learner is in their mail app. */
export function useCountdown(): Countdown {
  const [{ endTime, remainingSeconds }, setCountdown] = useState({ endTime: 0, remainingSeconds: 0 });
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      setCountdown({ endTime, remainingSeconds: Math.max(0, Math.ceil((endTime - Date.now()) / 1000)) });
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [endTime, isRunning]);

  return {
    remainingSeconds,
    startCountdown: (durationSeconds) =>
      setCountdown({ endTime: Date.now() + durationSeconds * 1000, remainingSeconds: durationSeconds }),
  };
}
