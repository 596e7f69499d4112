import { XStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { CardGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { saveSongWords } from '@/features/song-words/save-song-words';
import { SongWordRow } from '@/features/song-words/song-word-row';
import { SongWordSheet } from '@/features/song-words/song-word-sheet';
import type { SongWord } from '@/features/song-words/song-words';
import { useSyncStore } from '@/features/sync/sync-store';
import { useTranslation } from '@/hooks/use-translation';
import type { Song } from '@/lib/api/types';
import { navigateBack } from '@/lib/navigate-back';

import { getScore, MIN_STREAK_LENGTH, type Round } from './round';
import { SummaryLayout } from './summary-layout';

const STAR_SIZES = [48, 68, 48];
const STAR_DELAY_MS = 180;

interface ResultViewProps {
  song: Song;
  round: Round;
  onRestart: () => void;
}

export function ResultView({ song, round, onRestart }: ResultViewProps): ReactElement {
  const { t } = useTranslation();
  const entriesByWordId = useSyncStore((state) => state.entriesByWordId);
  const [selectedWord, setSelectedWord] = useState<SongWord | null>(null);
  const { correctCount, bestStreak, starCount, missedQuestions } = getScore(round);
  const unsavedWords = missedQuestions.filter(({ word }) => !entriesByWordId.has(word.id));

  return (
    <>
      <SummaryLayout
        summary={
          <>
            <Stars starCount={starCount} />
            <Text role="heading" variant="title" align="center">
              {t(`practice.result.stars${starCount}`)}
            </Text>
            <Text variant="bodyLarge" color="textMuted" align="center">
              {t('practice.result.score', { correctCount, total: round.questions.length })}
            </Text>
            {bestStreak >= MIN_STREAK_LENGTH && (
              <Badge
                variant="warning"
                icon="flame"
                label={t('practice.result.bestStreak', { count: bestStreak })}
              />
            )}
          </>
        }
        details={
          missedQuestions.length > 0 && (
            <CardGroup title={t('practice.result.missed')}>
              {missedQuestions.map((question) => (
                <SongWordRow key={question.word.id} songWord={question} onPress={setSelectedWord} />
              ))}
            </CardGroup>
          )
        }
      >
        {unsavedWords.length > 0 && (
          <Button
            icon="bookmark-outline"
            label={t('practice.result.save', { count: unsavedWords.length })}
            onPress={() => void saveSongWords(song, unsavedWords, t('practice.result.saved'))}
          />
        )}
        <Button
          icon="refresh"
          label={t('practice.result.again')}
          variant={unsavedWords.length > 0 ? 'neutral' : 'primary'}
          onPress={onRestart}
        />
        {unsavedWords.length === 0 && (
          <Button label={t('common.done')} variant="neutral" onPress={navigateBack} />
        )}
      </SummaryLayout>
      <SongWordSheet song={song} songWord={selectedWord} onClose={() => setSelectedWord(null)} />
    </>
  );
}

function Stars({ starCount }: { starCount: number }): ReactElement {
  return (
    <XStack alignItems="flex-end" gap="$xs">
      {STAR_SIZES.map((size, index) => (
        <Animated.View key={index} entering={ZoomIn.delay(index * STAR_DELAY_MS)}>
          <Icon
            name={index < starCount ? 'star' : 'star-outline'}
            size={size}
            color={index < starCount ? 'accentText' : 'textMuted'}
          />
        </Animated.View>
      ))}
    </XStack>
  );
}
