import type { TimeRange } from '@/features/playback/timeline';
import type { Schemas } from '@/lib/api/types';

/** Returns `barCount` amplitudes from 0 to 1 that span `range`; all are 0 without a waveform. */
export function sampleWaveform(
  waveform: Schemas['Waveform'] | undefined,
  range: TimeRange,
  barCount: number,
): number[] {
  const { peaks = [], intervalMs = 1 } = waveform ?? {};
  const peaksPerBar = (range.endMs - range.startMs) / intervalMs / barCount;
  const levels = Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor(range.startMs / intervalMs + barIndex * peaksPerBar);
    const barPeaks = peaks.slice(startIndex, startIndex + Math.ceil(peaksPerBar));
    // The mean, because the maximum of a mastered recording is nearly constant.
    return barPeaks.reduce((sum, peak) => sum + peak, 0) / Math.max(1, barPeaks.length);
  });
  const maxLevel = Math.max(1, ...levels);
  return levels.map((level) => level / maxLevel);
}
