import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { useSongWords } from '@/features/dictionary/word-queries';
import { useSong, useSongLines } from '@/features/playback/song-queries';
import { SongUnavailable } from '@/features/player/song-unavailable';
import { isMissingResource } from '@/lib/api/api-error';
import type { LyricLine, Song, Word } from '@/lib/api/types';

export interface SongContent {
  song: Song;
  lines: LyricLine[];
  words: Word[];
}

interface SongContentLoaderProps {
  /** The header of the loading and error states. */
  title: string;
  skeleton?: ReactElement;
  renderScreen: (content: SongContent) => ReactElement;
}

/** Loads the route's song with its lines and words, from the offline cache if necessary. */
export function SongContentLoader({ title, skeleton, renderScreen }: SongContentLoaderProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const song = useSong(id);
  const lines = useSongLines(id);
  const words = useSongWords(id);
  const queries = [song, lines, words];

  if (queries.some(({ error }) => isMissingResource(error))) {
    return <SongUnavailable />;
  }
  if (song.data && lines.data && words.data) {
    return renderScreen({ song: song.data, lines: lines.data, words: words.data });
  }

  const failedQueries = queries.filter((query) => query.isLoadingError);
  return (
    <Screen>
      <ScreenHeader variant="close" title={title} />
      {failedQueries[0] ? (
        <ScreenScrollView>
          <ErrorState
            error={failedQueries[0].error}
            onRetry={() => failedQueries.forEach((query) => void query.refetch())}
          />
        </ScreenScrollView>
      ) : (
        <LoadingState>{skeleton}</LoadingState>
      )}
    </Screen>
  );
}
