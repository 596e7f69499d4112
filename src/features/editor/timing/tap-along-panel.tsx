import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { ScreenFooter } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/layout';
import { playback } from '@/features/playback/playback';
import { useKeepAwakeWhilePlaying } from '@/features/playback/use-keep-awake-while-playing';
import { useColors } from '@/hooks/use-colors';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useTranslation } from '@/hooks/use-translation';

import type { DraftSession } from '../draft/draft-session';
import type { DraftLine } from '../draft/draft-types';
import { markLineEnd, markLineStart } from '../draft/timing-edits';
import { useDraftLines } from '../draft/use-draft-session';

/** Plays from the start of the timed line before `index`, or from the beginning. */
export function playLeadIn(lines: DraftLine[], index: number): void {
  playback.seekTo(lines.slice(0, index).findLast(({ startMs }) => startMs !== null)?.startMs ?? 0);
  playback.play();
}

interface TapAlongPanelProps {
  session: DraftSession;
  lineIndex: number;
  /** Null ends tap-along. */
  onChangeLineIndex: (lineIndex: number | null) => void;
}

export function TapAlongPanel({ session, lineIndex, onChangeLineIndex }: TapAlongPanelProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isShortWindow = useIsShortWindow();
  const lines = useDraftLines(session);
  // A tap counts from when the finger lands. A screen reader's activation has no such moment.
  const touchPositionMsRef = useRef<number>(null);
  const line = lines[lineIndex];
  const label = line
    ? t('timingEditor.tapToStart', { number: lineIndex + 1 })
    : t('timingEditor.tapToFinish');
  useKeepAwakeWhilePlaying();

  function stopTapAlong(): void {
    playback.pause();
    onChangeLineIndex(null);
  }

  function endPreviousLine(positionMs: number): void {
    session.editLines((currentLines) => markLineEnd(currentLines, lineIndex - 1, positionMs));
  }

  function handleTap(): void {
    const positionMs = touchPositionMsRef.current ?? playback.readPositionMs();
    touchPositionMsRef.current = null;
    if (line) {
      session.editLines((currentLines) => markLineStart(currentLines, lineIndex, positionMs));
      onChangeLineIndex(lineIndex + 1);
    } else {
      endPreviousLine(positionMs);
      stopTapAlong();
    }
  }

  return (
    <ScreenFooter>
      <YStack flexDirection={isShortWindow ? 'row' : 'column'} gap="$sm">
        <ScalePressable
          aria-label={label}
          hasHaptics
          onPressIn={() => {
            touchPositionMsRef.current = playback.readPositionMs();
          }}
          onPress={handleTap}
          style={[
            styles.tapTarget,
            isShortWindow && styles.shortTapTarget,
            { backgroundColor: colors.accentFill },
          ]}
        >
          <Text variant="label" color="onFill" align="center">
            {label}
          </Text>
          <Text variant="section" color="onFill" align="center" numberOfLines={1}>
            {(line ?? lines.at(-1))?.hanzi}
          </Text>
        </ScalePressable>
        <XStack alignItems="center" gap="$sm">
          <IconButton
            icon="play-back"
            iconSize={18}
            label={t('timingEditor.repeatLine')}
            isDisabled={lineIndex === 0}
            onPress={() => {
              onChangeLineIndex(lineIndex - 1);
              playLeadIn(lines, lineIndex - 1);
            }}
          />
          <Button
            label={t('timingEditor.endLine')}
            variant="surface"
            size="small"
            style={styles.action}
            isDisabled={lineIndex === 0}
            onPress={() => endPreviousLine(playback.readPositionMs())}
          />
          <Button
            label={t('common.done')}
            variant="surface"
            size="small"
            style={styles.action}
            onPress={stopTapAlong}
          />
        </XStack>
      </YStack>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  tapTarget: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 104,
    padding: spacing.lg,
    borderRadius: radii.xl,
  },
  shortTapTarget: { flex: 1, minHeight: 0, paddingVertical: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
