import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states';
import { useUserId } from '@/features/account/session-store';
import { promptSignIn } from '@/features/account/sign-in-prompt';
import type { WordSelection } from '@/features/dictionary/word-selection';
import { WordSheet } from '@/features/dictionary/word-sheet';
import { useSong, useSongLines } from '@/features/playback/song-queries';
import { useSongStore } from '@/features/playback/song-store';
import { useTranslation } from '@/hooks/use-translation';
import type { LyricLine, Schemas } from '@/lib/api/types';

import { LineCard } from './line-card';

export interface LineScreenContentProps {
  line: LyricLine;
  /** Opens the Word Sheet for a token of `line`, which counts as a lookup. */
  onLineTokenPress: (tokenIndex: number) => void;
  /** Opens the Word Sheet for a word from outside the song. */
  onWordPress: (token: Schemas['TextToken']) => void;
}

interface LineScreenProps {
  title: string;
  signedOutMessage: string;
  renderContent: (props: LineScreenContentProps) => ReactNode;
}

/** Loads the route's lyric line for content that needs an account. */
export function LineScreen({ title, signedOutMessage, renderContent }: LineScreenProps): ReactElement {
  const { t } = useTranslation();
  const { songId = '', lineId } = useLocalSearchParams<{ songId?: string; lineId?: string }>();
  const song = useSong(songId).data;
  const lines = useSongLines(songId);
  const line = lines.data?.find(({ id }) => id === lineId);
  const songSessionId = useSongStore((state) =>
    state.song?.id === songId ? state.songSessionId : undefined,
  );
  const userId = useUserId();
  const [selection, setSelection] = useState<WordSelection | null>(null);

  function renderLine(loadedLine: LyricLine): ReactNode {
    const onLineTokenPress = (tokenIndex: number): void =>
      setSelection({
        token: loadedLine.tokens[tokenIndex]!,
        source: song && { song, line: loadedLine },
        songSessionId,
      });
    if (userId) {
      return renderContent({
        line: loadedLine,
        onLineTokenPress,
        onWordPress: (token) => setSelection({ token }),
      });
    }

    return (
      <ScreenScrollView>
        <LineCard line={loadedLine} onTokenPress={onLineTokenPress} />
        <EmptyState
          icon="sparkles-outline"
          title={t('tutor.signedOutTitle')}
          message={signedOutMessage}
          action={{ label: t('signIn.title'), onPress: () => void promptSignIn() }}
        />
      </ScreenScrollView>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={title} />
      {line ? (
        renderLine(line)
      ) : (
        <ScreenScrollView>
          {lines.isPending && <LoadingState />}
          {lines.isLoadingError && <ErrorState error={lines.error} onRetry={lines.refetch} />}
          {lines.data && (
            <EmptyState
              icon="musical-notes-outline"
              title={t('tutor.lineMissing')}
              message={t('tutor.lineMissingMessage')}
            />
          )}
        </ScreenScrollView>
      )}
      <WordSheet selection={selection} onClose={() => setSelection(null)} />
    </Screen>
  );
}
