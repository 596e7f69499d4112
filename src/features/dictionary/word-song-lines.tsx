import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/card';
import { CoverImage } from '@/components/ui/cover-image';
import { Text } from '@/components/ui/text';
import { ExcerptButton } from '@/features/playback/excerpt-button';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useTranslation } from '@/hooks/use-translation';
import type { Word } from '@/lib/api/types';
import { formatDuration } from '@/lib/format-duration';

interface WordSongLinesProps {
  word: Word;
  /** The song that the word was tapped in, which is left out. */
  sourceSongId: string | null;
}

export function WordSongLines({ word, sourceSongId }: WordSongLinesProps): ReactElement | null {
  const { t } = useTranslation();
  const script = useSettingsStore((settings) => settings.script);
  const songLines = word.songLines.filter(({ song }) => song.id !== sourceSongId);
  if (songLines.length === 0) return null;

  return (
    <CardGroup title={t(sourceSongId === null ? 'dictionary.hearInSong' : 'dictionary.hearInAnotherSong')}>
      {songLines.map(({ song, line }) => (
        <XStack key={line.id} alignItems="center" gap="$md" paddingHorizontal={14} paddingVertical={10}>
          <CoverImage url={song.artworkUrl} size={44} borderRadius={10} />
          <YStack flex={1}>
            <Text variant="bodyLarge">
              {line.tokens.map((token, index) => (
                <Text
                  key={index}
                  variant="bodyLarge"
                  color={token.wordId === word.id ? 'accentText' : 'text'}
                >
                  {token[script]}
                </Text>
              ))}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {`${formatDuration(line.startMs)} · ${song.title}`}
            </Text>
          </YStack>
          <ExcerptButton song={song} line={line} label={t('dictionary.playLine', { title: song.title })} />
        </XStack>
      ))}
    </CardGroup>
  );
}
