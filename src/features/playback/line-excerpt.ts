import { onlineManager } from '@tanstack/react-query';

import { showToast } from '@/components/ui/toast';
import type { LyricLine } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { playback } from './playback';
import { type AudioSong, createAudioSource } from './song-actions';

export type ExcerptLine = Pick<LyricLine, 'id' | 'startMs' | 'endMs'>;

/** Plays one line of any song, then restores the previous song and its position. */
export async function playLineExcerpt(song: AudioSong, { id, startMs, endMs }: ExcerptLine): Promise<void> {
  const result = await playback.playExcerpt({ id, startMs, endMs, source: createAudioSource(song) });
  if (result !== 'failed') return;

  const messageKey = onlineManager.isOnline() ? 'player.audioUnavailable' : 'player.audioOffline';
  showToast({ message: translate(messageKey), type: 'error' });
}
