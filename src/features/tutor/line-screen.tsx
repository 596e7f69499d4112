import { YStack } from '@tamagui/stacks';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Card } from '@/components/ui/card';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useUserId } from '@/features/account/session-store';
import { promptSignIn } from '@/features/account/sign-in-prompt';
import { LearnerText } from '@/features/dictionary/learner-text';
import { getLineTranslation } from '@/features/dictionary/localized-content';
import type { WordSelection } from '@/features/dictionary/word-selection';
import { WordSheet } from '@/features/dictionary/word-sheet';
import { useSong, useSongLines } from '@/features/playback/song-queries';
import { useSongStore } from '@/features/playback/song-store';
import { useTranslation } from '@/hooks/use-translation';
import type { LyricLine, Schemas } from '@/lib/api/types';

/** A longer line scrolls inside its card, so that it leaves room for the content below. */
const MAX_PINNED_HEIGHT_RATIO = 0.22;
const COMPACT_HEIGHT_THRESHOLD = 700;

export interface LineScreenContentProps {
  line: LyricLine;
  onWordPress: (token: Schemas['TextToken']) => void;
}

interface LineScreenProps {
  title: string;
  signedOutMessage: string;
  renderContent: (props: LineScreenContentProps) => ReactNode;
}

/** Pins the route's lyric line above content that needs an account. */
export function LineScreen({ title, signedOutMessage, renderContent }: LineScreenProps): ReactElement {
  const { t, language } = useTranslation();
  const { songId = '', lineId } = useLocalSearchParams<{ songId?: string; lineId?: string }>();
  const song = useSong(songId).data;
  const lines = useSongLines(songId);
  const line = lines.data?.find(({ id }) => id === lineId);
  const songSessionId = useSongStore((state) =>
    state.song?.id === songId ? state.songSessionId : undefined,
  );
  const userId = useUserId();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const visibleHeight = useWindowDimensions().height - keyboardHeight;
  const [selection, setSelection] = useState<WordSelection | null>(null);

  return (
    <Screen>
      <ScreenHeader title={title} />
      {lines.isPending && <LoadingState />}
      {lines.isLoadingError && <ErrorState error={lines.error} onRetry={lines.refetch} />}
      {lines.data && !line && <EmptyState icon="musical-notes-outline" title={t('tutor.lineMissing')} />}
      {line && (
        <>
          <YStack paddingHorizontal="$lg" paddingBottom="$md">
            <Card paddingVertical="$md">
              <ScrollView style={{ maxHeight: visibleHeight * MAX_PINNED_HEIGHT_RATIO }}>
                <LearnerText
                  tokens={line.tokens}
                  size={visibleHeight < COMPACT_HEIGHT_THRESHOLD ? 'example' : 'medium'}
                  align="center"
                  onTokenPress={(index) =>
                    setSelection({
                      token: line.tokens[index]!,
                      source: song && { song, line },
                      songSessionId,
                    })
                  }
                />
                <Text variant="label" weight="regular" color="textMuted" align="center">
                  {getLineTranslation(line, language)}
                </Text>
              </ScrollView>
            </Card>
          </YStack>
          {userId ? (
            renderContent({ line, onWordPress: (token) => setSelection({ token }) })
          ) : (
            <ScreenScrollView>
              <EmptyState
                icon="sparkles-outline"
                title={t('tutor.signedOutTitle')}
                message={signedOutMessage}
                action={{ label: t('signIn.title'), onPress: () => void promptSignIn() }}
              />
            </ScreenScrollView>
          )}
        </>
      )}
      <WordSheet selection={selection} onClose={() => setSelection(null)} />
    </Screen>
  );
}
