import { usePlaybackStore } from '@/features/playback/playback-store';
import { useIsOnline } from '@/hooks/use-is-online';

/** Cached audio plays offline, so being offline counts only once the player fails or waits for data. */
export function useAudioFailure(): 'audioOffline' | 'audioUnavailable' | null {
  const status = usePlaybackStore((state) => state.status);
  const isOnline = useIsOnline();

  if (!isOnline && status !== 'ready') return 'audioOffline';
  return status === 'error' ? 'audioUnavailable' : null;
}
