import type { AudioEngine, AudioSource } from './audio-engine';
import type { TimeRange } from './timeline';

export interface Excerpt extends TimeRange {
  id: string;
  source: AudioSource;
}

export type ExcerptResult = 'completed' | 'cancelled' | 'failed';

/** Takes over the engine's events to play one range. The caller restores them in onFinish. */
export function startExcerpt(
  engine: AudioEngine,
  excerpt: Excerpt,
  onFinish: (result: ExcerptResult) => void,
): void {
  engine.listener = {
    onPosition: (positionMs) => {
      if (positionMs >= excerpt.endMs) onFinish('completed');
      else engine.clock.scheduleBoundary(excerpt.endMs);
    },
    onStateChange: ({ status }) => {
      if (status === 'error') onFinish('failed');
    },
    onEnd: () => onFinish('completed'),
  };
  engine.open(excerpt.source, excerpt.startMs, true);
}
