import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { playback } from '@/features/playback/playback';
import { usePlaybackStore } from '@/features/playback/playback-store';
import { useTranslation } from '@/hooks/use-translation';

interface PlayButtonProps {
  variant: 'primary' | 'tinted';
  size?: number;
}

export function PlayButton({ variant, size }: PlayButtonProps): ReactElement {
  const { t } = useTranslation();
  const isPlaying = usePlaybackStore((state) => state.isPlaying);

  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={t(isPlaying ? 'player.pause' : 'player.play')}
      variant={variant}
      size={size}
      onPress={() => playback.togglePlayback()}
    />
  );
}
