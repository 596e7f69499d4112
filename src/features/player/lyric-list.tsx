import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';
import { usePositionStore } from '@/features/playback/position-store';
import { useTranslation } from '@/hooks/use-translation';
import type { LyricLine } from '@/lib/api/types';

import { LyricRow, type WordPosition } from './lyric-row';
import { useAutoScroll } from './use-auto-scroll';

const REST_POSITION = 0.42;
const TYPICAL_ROW_HEIGHT = 96;
/** Lets the last line scroll up above the Word Sheet. */
const FOOTER_HEIGHT_RATIO = 0.75;

export interface LyricListProps {
  lines: readonly LyricLine[];
  credit: string | null;
  viewportHeight: number;
  /** The height of the list's top part that the Word Sheet leaves uncovered. */
  uncoveredHeight: number;
  selectedWord: WordPosition | null;
  isSheetOpen: boolean;
  onWordPress: (position: WordPosition) => void;
}

export function LyricList({
  lines,
  credit,
  viewportHeight,
  uncoveredHeight,
  selectedWord,
  isSheetOpen,
  onWordPress,
}: LyricListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<LyricLine>>(null);
  const isAnimated = !useReducedMotion();

  function scrollToLine(lineIndex: number, animated: boolean): void {
    void listRef.current?.scrollToIndex({
      index: Math.max(0, lineIndex),
      viewPosition: REST_POSITION,
      animated,
    });
  }

  const { handleTouchStart, handleTouchEnd } = useAutoScroll(
    (lineIndex) => scrollToLine(lineIndex, isAnimated),
    isSheetOpen,
  );

  useEffect(() => {
    const list = listRef.current;
    const layout = selectedWord && list?.getLayout(selectedWord.lineIndex);
    if (!list || !layout) return;
    const rowTop = Math.max(0, uncoveredHeight - layout.height - spacing.md);
    list.scrollToOffset({ offset: list.getFirstItemOffset() + layout.y - rowTop, animated: isAnimated });
  }, [selectedWord, uncoveredHeight, isAnimated]);

  return (
    <FlashList
      ref={listRef}
      testID="lyric-list"
      data={lines}
      keyExtractor={(line) => line.id}
      renderItem={({ item, index }) => (
        <LyricRow
          line={item}
          lineIndex={index}
          selectedTokenIndex={selectedWord?.lineIndex === index ? selectedWord.tokenIndex : null}
          onWordPress={onWordPress}
        />
      )}
      ListHeaderComponent={
        <View style={[styles.header, { minHeight: (viewportHeight - TYPICAL_ROW_HEIGHT) * REST_POSITION }]}>
          <Text variant="caption" color="textMuted" align="center">
            {t('player.hint')}
          </Text>
        </View>
      }
      ListFooterComponent={
        <View style={[styles.footer, { minHeight: viewportHeight * FOOTER_HEIGHT_RATIO }]}>
          <Text variant="footnote" color="textMuted" align="center">
            {credit}
          </Text>
        </View>
      }
      onLoad={() => {
        const { lineIndex } = usePositionStore.getState();
        if (lineIndex > 0) scrollToLine(lineIndex, false);
      }}
      onTouchStart={handleTouchStart}
      onTouchEnd={handleTouchEnd}
      // Android cancels the touch when the drag begins, and then reports the drag.
      onTouchCancel={handleTouchEnd}
      onScrollBeginDrag={handleTouchStart}
      onScrollEndDrag={handleTouchEnd}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'center', paddingHorizontal: spacing.xxl, paddingTop: spacing.xl },
  footer: { padding: spacing.xxl },
});
