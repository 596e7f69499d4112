import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useIsShortWindow } from '@/hooks/use-is-short-window';

import { AudioCard } from './audio/audio-card';
import type { Problem } from './draft/draft-problems';
import type { DraftSession } from './draft/draft-session';
import type { DraftLine } from './draft/draft-types';
import { useDraftLines } from './draft/use-draft-session';

/** The selected line rests this far down the list, above an open sheet. */
const SELECTED_LINE_POSITION = 0.25;

export interface LineTabProps {
  session: DraftSession;
  problems: Problem[];
  selectedLineId: string | undefined;
  onSelectLine: (lineId: string | undefined) => void;
}

interface LineListProps {
  session: DraftSession;
  selectedLineId: string | undefined;
  renderLine: (line: DraftLine, index: number) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

/** Draws the lines as one card, and scrolls to the selected one. In a short window the audio scrolls with them. */
export function LineList({
  session,
  selectedLineId,
  renderLine,
  header,
  footer,
}: LineListProps): ReactElement {
  const colors = useColors();
  const isShortWindow = useIsShortWindow();
  const lines = useDraftLines(session);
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
      ListHeaderComponent={
        <>
          {isShortWindow && (
            <View style={styles.audio}>
              <AudioCard session={session} />
            </View>
          )}
          {header}
        </>
      }
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={() => setIsLoaded(true)}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  audio: { paddingBottom: spacing.sm },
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
