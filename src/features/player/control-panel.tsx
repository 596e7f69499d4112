import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BlurSurface } from '@/components/ui/blur-surface';
import { IconButton } from '@/components/ui/icon-button';
import { radii, spacing } from '@/constants/layout';
import { playback } from '@/features/playback/playback';
import { usePlaybackStore } from '@/features/playback/playback-store';
import { useTranslation } from '@/hooks/use-translation';
import type { Song } from '@/lib/api/types';

import { PanelButton } from './panel-button';
import { PlayButton } from './play-button';
import { formatRate, getNextRate } from './playback-rates';
import { PlayerActions } from './player-actions';
import { Scrubber } from './scrubber';

/** Fits "0.75×", and keeps the play button centred whatever the rate. */
const SIDE_CONTROL_WIDTH = 66;

interface ControlPanelProps {
  song: Song;
  onPlaylistPress: () => void;
}

export function ControlPanel({ song, onPlaylistPress }: ControlPanelProps): ReactElement {
  const { t, language } = useTranslation();
  const rate = usePlaybackStore((state) => state.rate);
  const isLooping = usePlaybackStore((state) => state.lineMode === 'loop');
  const rateText = formatRate(rate, language);

  return (
    <BlurSurface borderRadius={radii.xl} style={styles.panel}>
      <YStack paddingHorizontal="$md">
        <Scrubber durationMs={song.durationMs} />
      </YStack>
      <XStack alignItems="center" justifyContent="space-between">
        <XStack width={SIDE_CONTROL_WIDTH} justifyContent="center">
          <PanelButton
            icon="repeat"
            label={t('player.loopLine')}
            isOn={isLooping}
            onPress={() => playback.setLineMode(isLooping ? 'continuous' : 'loop')}
          />
        </XStack>
        <IconButton
          icon="play-back"
          iconSize={28}
          label={t('player.previousLine')}
          variant="plain"
          color="text"
          onPress={() => playback.skipLines(-1)}
        />
        <PlayButton variant="primary" size={60} />
        <IconButton
          icon="play-forward"
          iconSize={28}
          label={t('player.nextLine')}
          variant="plain"
          color="text"
          onPress={() => playback.skipLines(1)}
        />
        <XStack width={SIDE_CONTROL_WIDTH} justifyContent="center">
          <PanelButton
            label={t('player.speedValue', { rate: rateText })}
            onPress={() => playback.setRate(getNextRate(rate))}
          >
            {rateText}
          </PanelButton>
        </XStack>
      </XStack>
      <PlayerActions onPlaylistPress={onPlaylistPress} />
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
