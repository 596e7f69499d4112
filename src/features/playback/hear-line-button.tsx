import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useTranslation } from '@/hooks/use-translation';

import { type ExcerptLine, playLineExcerpt, showAudioFailure, useIsExcerptActive } from './line-excerpt';
import { playback } from './playback';
import { useSong } from './song-queries';

/** Plays or stops one line of a song that is known only by its id. */
export function HearLineButton({ songId, line }: { songId: string; line: ExcerptLine }): ReactElement {
  const { t } = useTranslation();
  const isActive = useIsExcerptActive(line.id);
  const songQuery = useSong(songId);

  async function playLine(): Promise<void> {
    const song = songQuery.data ?? (await songQuery.refetch()).data;
    if (song) await playLineExcerpt(song, line);
    else showAudioFailure();
  }

  return (
    <Button
      label={t(isActive ? 'player.stopExcerpt' : 'review.hearLine')}
      icon={isActive ? 'stop' : 'play'}
      variant="tinted"
      size="small"
      isLoading={!songQuery.data && songQuery.isFetching}
      onPress={() => (isActive ? playback.stopExcerpt() : void playLine())}
    />
  );
}
