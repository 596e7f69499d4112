import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import type { Problem } from './draft/draft-problems';
import type { DraftSession } from './draft/draft-session';
import type { DraftLine } from './draft/draft-types';

/** The selected line rests this far down the list, above an open sheet. */
const SELECTED_LINE_POSITION = 0.25;

export interface LineTabProps {
  session: DraftSession;
  problems: Problem[];
  selectedLineId: string | undefined;
  onSelectLine: (lineId: string | undefined) => void;
}

interface LineListProps {
  lines: DraftLine[];
  selectedLineId: string | undefined;
  renderLine: (line: DraftLine, index: number) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

/** Draws the lines as one card, and scrolls to the selected one. */
export function LineList({ lines, selectedLineId, renderLine, header, footer }: LineListProps): ReactElement {
  const colors = useColors();
  const listRef = useRef<FlashListRef<DraftLine>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const selectedIndex = lines.findIndex(({ id }) => id === selectedLineId);

  useEffect(() => {
    if (!isLoaded || selectedIndex === -1) return;
    void listRef.current?.scrollToIndex({
      index: selectedIndex,
      viewPosition: SELECTED_LINE_POSITION,
      animated: true,
    });
  }, [isLoaded, selectedIndex]);

  return (
    <FlashList
      ref={listRef}
      data={lines}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View
          testID={`draft-line-${index}`}
          style={[
            styles.row,
            { backgroundColor: colors.surface, borderTopColor: colors.separator },
            index === 0 && styles.firstRow,
            index === lines.length - 1 && styles.lastRow,
          ]}
        >
          {renderLine(item, index)}
          {index === selectedIndex && (
            <View style={[styles.marker, { backgroundColor: colors.accentText }]} />
          )}
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={() => setIsLoaded(true)}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: { overflow: 'hidden', borderTopWidth: StyleSheet.hairlineWidth },
  firstRow: { borderTopWidth: 0, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastRow: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  marker: {
    position: 'absolute',
    top: 14,
    bottom: 14,
    left: 0,
    width: 4,
    borderTopRightRadius: 2,
    borderBottomRightRadius: 2,
  },
});
