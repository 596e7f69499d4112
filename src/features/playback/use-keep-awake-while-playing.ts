import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

import { usePlaybackStore } from './playback-store';

/** For screens that are read without being touched. */
export function useKeepAwakeWhilePlaying(): void {
  const tag = useId();
  const isPlaying = usePlaybackStore((state) => state.isPlaying);

  useEffect(() => {
    if (!isPlaying) return;
    // Both calls reject while the app is in the background, where the screen is not ours to hold.
    const ignoreRejection = (): void => undefined;
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(ignoreRejection);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(ignoreRejection);
    };
  }, [isPlaying, tag]);
}
