import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useTranslation } from '@/hooks/use-translation';

import { type ExcerptLine, playLineExcerpt, useIsExcerptActive } from './line-excerpt';
import { playback } from './playback';
import type { AudioSong } from './song-actions';

interface ExcerptButtonProps {
  song: AudioSong;
  line: ExcerptLine;
  label: string;
}

/** Plays or stops one line. The line also stops when the button leaves the screen. */
export function ExcerptButton({ song, line, label }: ExcerptButtonProps): ReactElement {
  const { t } = useTranslation();
  const isActive = useIsExcerptActive(line.id);

  return (
    <IconButton
      icon={isActive ? 'stop' : 'play'}
      iconSize={18}
      label={isActive ? t('player.stopExcerpt') : label}
      variant="tinted"
      onPress={() => (isActive ? playback.stopExcerpt() : void playLineExcerpt(song, line))}
    />
  );
}
