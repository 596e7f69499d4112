import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { LiveText } from '@/components/ui/live-text';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';
import { useTranslation } from '@/hooks/use-translation';

import { AuditionButton } from '../audio/audition-button';
import { useAudioDuration } from '../audio/use-draft-audio';
import { Waveform } from '../audio/waveform';
import {
  formatTimestamp,
  getLineRange,
  type LineEdge,
  NUDGE_STEP_MS,
  nudgeLineEdge,
} from '../draft/timing-edits';
import { useDraftLines } from '../draft/use-draft-session';
import { LineProblems, type LineRowProps, LineTimes } from '../line-parts';

const EDGES = ['startMs', 'endMs'] as const;
const WAVEFORM_MARGIN_MS = 1500;

interface TimingRowProps extends LineRowProps {
  /** Undefined during tap-along, when rows do not expand. */
  isExpanded: boolean | undefined;
  onPress: () => void;
  onTapAlong: () => void;
}

export function TimingRow({ isExpanded, onPress, onTapAlong, ...rowProps }: TimingRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <ScalePressable aria-expanded={isExpanded} pressedScale={1} onPress={onPress} style={styles.summary}>
        <YStack flex={1} gap={2}>
          <LineTimes {...rowProps} />
          <Text variant="bodyLarge">{rowProps.line.hanzi}</Text>
          <LineProblems {...rowProps} />
        </YStack>
        {isExpanded !== undefined && (
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
        )}
      </ScalePressable>
      {isExpanded && (
        <YStack gap="$sm" paddingHorizontal="$lg" paddingBottom="$xs">
          <EdgeControls {...rowProps} />
          <Button label={t('timingEditor.tapFromHere')} variant="link" size="small" onPress={onTapAlong} />
        </YStack>
      )}
    </>
  );
}

function EdgeControls({ session, line, index }: LineRowProps): ReactElement | null {
  const { t } = useTranslation();
  const durationMs = useAudioDuration(session);
  const range = getLineRange(useDraftLines(session), index, durationMs);
  if (!range) return null;

  function renderNudgeButton(edge: LineEdge, direction: 1 | -1): ReactElement {
    const offsetMs = direction * NUDGE_STEP_MS;
    return (
      <IconButton
        icon={direction === 1 ? 'add' : 'remove'}
        variant="neutral"
        label={t(`timingEditor.${edge}.${direction === 1 ? 'later' : 'earlier'}`)}
        onPress={() =>
          session.editLines(
            (lines) => nudgeLineEdge(lines, index, edge, offsetMs, durationMs),
            `${line.id}:${edge}`,
          )
        }
      />
    );
  }

  const visibleRange = {
    startMs: Math.max(0, range.startMs - WAVEFORM_MARGIN_MS),
    endMs: Math.max(range.startMs, range.endMs) + WAVEFORM_MARGIN_MS,
  };

  return (
    <>
      <XStack alignItems="center" gap="$md">
        <AuditionButton session={session} lineIndex={index} />
        <Waveform session={session} visibleRange={visibleRange} highlightedRange={range} />
      </XStack>
      {EDGES.map((edge) => (
        <XStack key={edge} alignItems="center" gap="$sm">
          <Text weight="semibold" maxFontSizeMultiplier={1.5} style={styles.edgeLabel}>
            {t(`timingEditor.${edge}.label`)}
          </Text>
          {renderNudgeButton(edge, -1)}
          <LiveText variant="headline" maxFontSizeMultiplier={1.5} align="center" style={styles.time}>
            {formatTimestamp(range[edge])}
          </LiveText>
          {renderNudgeButton(edge, 1)}
        </XStack>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  edgeLabel: { flex: 1 },
  time: { minWidth: 80, fontVariant: ['tabular-nums'] },
});
