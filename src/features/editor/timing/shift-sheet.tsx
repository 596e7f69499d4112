import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { LiveText } from '@/components/ui/live-text';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';
import { useTranslation } from '@/hooks/use-translation';

import { AuditionButton } from '../audio/audition-button';
import type { DraftSession } from '../draft/draft-session';
import { clampShiftOffset, NUDGE_STEP_MS, shiftAllLines } from '../draft/timing-edits';
import { useDraftLines } from '../draft/use-draft-session';

const OFFSETS_MS = [-1000, -NUDGE_STEP_MS, NUDGE_STEP_MS, 1000];

function formatOffset(offsetMs: number, language: string): string {
  const sign = offsetMs < 0 ? '−' : '+';
  return `${offsetMs === 0 ? '' : sign}${(Math.abs(offsetMs) / 1000).toLocaleString(language)} s`;
}

export function ShiftSheet({
  session,
  onClose,
}: {
  session: DraftSession;
  onClose: () => void;
}): ReactElement {
  const { t, language } = useTranslation();
  const lines = useDraftLines(session);
  const [totalOffsetMs, setTotalOffsetMs] = useState(0);

  function shiftLines(offsetMs: number): void {
    setTotalOffsetMs(totalOffsetMs + clampShiftOffset(lines, offsetMs));
    session.editLines((currentLines) => shiftAllLines(currentLines, offsetMs), 'shift');
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('timingEditor.shiftTitle')}>
      <Card flexDirection="row" alignItems="center" gap="$md">
        <YStack flex={1}>
          <LiveText variant="title">{formatOffset(totalOffsetMs, language)}</LiveText>
          <Text variant="caption" color="textMuted">
            {t('timingEditor.shiftHint')}
          </Text>
        </YStack>
        <AuditionButton session={session} lineIndex={lines.findIndex(({ startMs }) => startMs !== null)} />
      </Card>
      <XStack flexWrap="wrap" gap="$sm">
        {OFFSETS_MS.map((offsetMs) => (
          <Button
            key={offsetMs}
            label={formatOffset(offsetMs, language)}
            variant="neutral"
            size="small"
            style={{ flexGrow: 1, paddingHorizontal: spacing.sm }}
            onPress={() => shiftLines(offsetMs)}
          />
        ))}
      </XStack>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
