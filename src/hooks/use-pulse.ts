import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withDelay, withRepeat, withTiming } from 'react-native-reanimated';

interface Pulse {
  from: number;
  to: number;
  /** The time from one end to the other. */
  durationMs: number;
  delayMs?: number;
}

/** A value that moves back and forth between `from` and `to` while the component is mounted. */
export function usePulse({ from, to, durationMs, delayMs = 0 }: Pulse): SharedValue<number> {
  const value = useSharedValue(from);

  useEffect(() => {
    value.set(withDelay(delayMs, withRepeat(withTiming(to, { duration: durationMs }), -1, true)));
  }, [value, to, durationMs, delayMs]);

  return value;
}
