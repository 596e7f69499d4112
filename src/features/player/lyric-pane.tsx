import { YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states';
import { WORD_SHEET_HEIGHT_RATIO } from '@/features/dictionary/word-sheet';
import { useOpenSongLines } from '@/features/playback/use-open-song-lines';
import { useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';

import { LyricList, type LyricListProps } from './lyric-list';
import { FADE_HEIGHT } from './use-lyric-scroll';

const SKELETON_WIDTHS = ['64%', '78%', '56%', '70%'] as const;

interface LyricPaneProps extends Omit<LyricListProps, 'lines' | 'viewportHeight' | 'uncoveredHeight'> {
  ambientColor: string;
}

/** The lyrics on the ambient gradient. Its parent must start at the top of the window. */
export function LyricPane({ ambientColor, ...listProps }: LyricPaneProps): ReactElement {
  const { t } = useTranslation();
  const { background } = useColors();
  const { height: windowHeight } = useWindowDimensions();
  const { lines, error, refetch } = useOpenSongLines();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const topFadeHeight = listProps.isSheetOpen ? FADE_HEIGHT / 3 : FADE_HEIGHT;

  function renderContent(): ReactElement {
    if (lines?.length === 0) return <EmptyState icon="document-text-outline" title={t('player.noLyrics')} />;
    if (lines) {
      return (
        <LyricList
          {...listProps}
          lines={lines}
          viewportHeight={layout?.height ?? windowHeight * WORD_SHEET_HEIGHT_RATIO}
          uncoveredHeight={windowHeight * (1 - WORD_SHEET_HEIGHT_RATIO) - (layout?.y ?? 0)}
        />
      );
    }
    if (!error) return <LyricSkeleton />;
    return (
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <ErrorState error={error} onRetry={refetch} />
      </ScrollView>
    );
  }

  return (
    <View style={styles.pane} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <LinearGradient colors={[ambientColor, background]} style={StyleSheet.absoluteFill} />
      {renderContent()}
      {(lines || !error) && (
        <>
          <LinearGradient
            colors={[ambientColor, `${ambientColor}00`]}
            style={[styles.fade, { top: 0, height: topFadeHeight }]}
          />
          <LinearGradient
            colors={[`${background}00`, background]}
            style={[styles.fade, { bottom: 0, height: FADE_HEIGHT }]}
          />
        </>
      )}
    </View>
  );
}

function LyricSkeleton(): ReactElement {
  return (
    <LoadingState>
      <YStack flexGrow={1} justifyContent="center" gap="$xxl" paddingTop="$lg">
        {SKELETON_WIDTHS.map((width) => (
          <YStack key={width} alignItems="center" gap={10}>
            <Skeleton width={width} height={34} borderRadius={10} />
            <Skeleton width="48%" height={14} />
          </YStack>
        ))}
      </YStack>
    </LoadingState>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden' },
  scrollContent: { flexGrow: 1 },
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
