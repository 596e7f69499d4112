import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { playback } from '@/features/playback/playback';
import { usePlaybackStore } from '@/features/playback/playback-store';
import { usePositionStore } from '@/features/playback/position-store';
import { AudioNotice } from '@/features/player/audio-notice';
import { useTranslation } from '@/hooks/use-translation';
import { formatDuration } from '@/lib/format-duration';

import type { DraftSession } from '../draft/draft-session';
import { getLineRange } from '../draft/timing-edits';
import { useDraftLines } from '../draft/use-draft-session';
import { useAudioDuration } from './use-draft-audio';
import { Waveform } from './waveform';

/** The whole song's waveform, with the line at the playhead highlighted. */
export function AudioCard({ session }: { session: DraftSession }): ReactElement | null {
  const { t } = useTranslation();
  const lines = useDraftLines(session);
  const durationMs = useAudioDuration(session);
  const isPlaying = usePlaybackStore((state) => state.isPlaying);
  const positionText = usePositionStore(({ positionMs }) => formatDuration(positionMs));
  const lineIndex = usePositionStore(({ positionMs }) =>
    lines.findLastIndex(({ startMs }) => (startMs ?? Infinity) <= positionMs),
  );
  if (durationMs === 0) return null;

  return (
    <YStack gap="$sm">
      <Card flexDirection="row" alignItems="center" gap="$md" paddingVertical={10} paddingHorizontal="$md">
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          iconSize={18}
          variant="tinted"
          label={t(isPlaying ? 'player.pause' : 'player.play')}
          onPress={() => playback.togglePlayback()}
        />
        <Waveform
          session={session}
          visibleRange={{ startMs: 0, endMs: durationMs }}
          highlightedRange={getLineRange(lines, lineIndex, durationMs)}
        />
        <Text variant="footnote" color="textMuted" style={{ fontVariant: ['tabular-nums'] }}>
          {positionText}
        </Text>
      </Card>
      <AudioNotice />
    </YStack>
  );
}
