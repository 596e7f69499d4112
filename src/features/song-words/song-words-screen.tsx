import { YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen, ScreenFooter } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState } from '@/components/ui/states';
import { radii } from '@/constants/layout';
import { useIsWordKnown } from '@/features/dictionary/known-words';
import { SyncBanner } from '@/features/sync/sync-banner';
import { useSyncStore } from '@/features/sync/sync-store';
import { useTranslation } from '@/hooks/use-translation';
import type { Song } from '@/lib/api/types';

import { KnownSummary } from './known-summary';
import { saveSongWords } from './save-song-words';
import { SongContentLoader } from './song-content-loader';
import { SongWordList } from './song-word-list';
import { SongWordSheet } from './song-word-sheet';
import { listDistinctWords, type SongWord } from './song-words';

export function SongWordsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <SongContentLoader
      title={t('songWords.title')}
      skeleton={
        <YStack gap="$xl" paddingHorizontal="$lg" paddingTop="$xs">
          <Skeleton height={160} borderRadius={radii.lg} />
          <Skeleton width={64} height={16} />
          <Skeleton height={280} borderRadius={radii.lg} />
        </YStack>
      }
      renderScreen={({ song, lines, words }) => (
        <Screen>
          <ScreenHeader variant="close" title={t('songWords.title')} />
          <SongWordsContent song={song} songWords={listDistinctWords(lines, words)} />
        </Screen>
      )}
    />
  );
}

function SongWordsContent({ song, songWords }: { song: Song; songWords: SongWord[] }): ReactElement {
  const { t } = useTranslation();
  const isWordKnown = useIsWordKnown();
  const entriesByWordId = useSyncStore((state) => state.entriesByWordId);
  const [selectedWord, setSelectedWord] = useState<SongWord | null>(null);
  const unsavedWords = songWords.filter(({ word }) => !entriesByWordId.has(word.id));
  const newWords = unsavedWords.filter(({ token }) => !isWordKnown(token));

  if (songWords.length === 0) {
    return (
      <EmptyState
        icon="book-outline"
        title={t('songWords.empty.title')}
        message={t('songWords.empty.message')}
      />
    );
  }

  return (
    <>
      <SyncBanner />
      <SongWordList
        songWords={songWords}
        onWordPress={setSelectedWord}
        header={
          <KnownSummary
            song={song}
            wordCount={songWords.length}
            knownCount={songWords.filter(({ token }) => isWordKnown(token)).length}
            savedCount={songWords.length - unsavedWords.length}
          />
        }
      />
      <ScreenFooter>
        {newWords.length > 0 ? (
          <Button
            icon="bookmark-outline"
            label={t('songWords.saveAll', { count: newWords.length })}
            onPress={() => void saveSongWords(song, newWords, t('songWords.savedAll'))}
          />
        ) : (
          <Banner icon="checkmark-circle" message={t('songWords.nothingNew')} />
        )}
      </ScreenFooter>
      <SongWordSheet song={song} songWord={selectedWord} onClose={() => setSelectedWord(null)} />
    </>
  );
}
