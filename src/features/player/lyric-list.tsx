import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';
import { useTranslation } from '@/hooks/use-translation';
import type { LyricLine } from '@/lib/api/types';

import { LyricListItem, type WordPosition } from './lyric-list-item';
import { getRestTop, useLyricScroll } from './use-lyric-scroll';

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
  const { listRef, handleLoad, handleTouchStart, handleTouchEnd } = useLyricScroll({
    viewportHeight,
    uncoveredHeight,
    selectedLineIndex: selectedWord?.lineIndex ?? null,
    isSheetOpen,
  });

  return (
    <FlashList
      ref={listRef}
      testID="lyric-list"
      data={lines}
      keyExtractor={(line) => line.id}
      renderItem={({ item, index }) => (
        <LyricListItem
          line={item}
          lineIndex={index}
          selectedTokenIndex={selectedWord?.lineIndex === index ? selectedWord.tokenIndex : null}
          onWordPress={onWordPress}
        />
      )}
      ListHeaderComponent={
        <View style={[styles.header, { minHeight: getRestTop(viewportHeight, TYPICAL_ROW_HEIGHT) }]}>
          <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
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
      onLoad={handleLoad}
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
  header: { justifyContent: 'center', paddingHorizontal: spacing.lg, paddingTop: spacing.xxl },
  footer: { padding: spacing.xxl },
});
