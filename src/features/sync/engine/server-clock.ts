import type { Mutation } from './sync-types';

export interface ClockMeasurement {
  /** Server time minus device time. */
  offsetMs: number;
  serverTimeMs: number;
}

export function measureClock(serverTime: string, sentAtMs: number, receivedAtMs: number): ClockMeasurement {
  const serverTimeMs = Date.parse(serverTime);
  return { serverTimeMs, offsetMs: Math.round(serverTimeMs - (sentAtMs + receivedAtMs) / 2) };
}

/** Never earlier than the last sync, in case the device's clock was set back since. */
export function estimateServerTime(clock: ClockMeasurement | null, deviceTimeMs: number): number {
  return clock ? Math.max(deviceTimeMs + clock.offsetMs, clock.serverTimeMs) : deviceTimeMs;
}

/** Stamps an edit so that it is newer than every record and every queued edit that the device has seen. */
export function stampEdit(
  clock: ClockMeasurement | null,
  deviceTimeMs: number,
  previous: Mutation | undefined,
): Pick<Mutation, 'editedAtMs' | 'isClockCorrected'> {
  // Without a measurement, a corrected time cannot be compared with the device's.
  const isComparable = previous && (clock !== null || !previous.isClockCorrected);
  const previousTimeMs = isComparable ? getEditTime(previous, clock) : 0;
  return {
    editedAtMs: Math.max(estimateServerTime(clock, deviceTimeMs), previousTimeMs + 1),
    isClockCorrected: clock !== null,
  };
}

export function getEditTime(mutation: Mutation, clock: ClockMeasurement | null): number {
  return mutation.editedAtMs + (mutation.isClockCorrected ? 0 : (clock?.offsetMs ?? 0));
}
