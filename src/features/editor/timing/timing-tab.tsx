import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ScreenScrollView } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useTranslation } from '@/hooks/use-translation';

import { useAudioDuration } from '../audio/use-draft-audio';
import { isTimingProblem, listLineProblems } from '../draft/draft-problems';
import { useDraftLines } from '../draft/use-draft-session';
import { LineList, type LineTabProps } from '../line-list';
import { ShiftSheet } from './shift-sheet';
import { playLeadIn, TapAlongPanel } from './tap-along-panel';
import { TimingRow } from './timing-row';

interface TimingTabProps extends LineTabProps {
  /** Gives way to the tap-along controls. */
  footer: ReactElement;
}

export function TimingTab({
  session,
  problems,
  selectedLineId,
  onSelectLine,
  footer,
}: TimingTabProps): ReactElement {
  const { t } = useTranslation();
  const lines = useDraftLines(session);
  const durationMs = useAudioDuration(session);
  const [isShifting, setIsShifting] = useState(false);
  /** The line that the next tap starts; `lines.length` once all have started; null outside tap-along. */
  const [tapIndex, setTapIndex] = useState<number | null>(null);
  const isTapping = tapIndex !== null;

  function startTapAlong(index: number): void {
    onSelectLine(undefined);
    setTapIndex(index);
    playLeadIn(lines, index);
  }

  if (lines.length === 0 || durationMs === 0) {
    const missingPart = durationMs === 0 ? 'Audio' : 'Lyrics';
    return (
      <>
        <ScreenScrollView>
          <EmptyState
            icon="timer-outline"
            title={t('timingEditor.emptyTitle')}
            message={t(`timingEditor.needs${missingPart}`)}
          />
        </ScreenScrollView>
        {footer}
      </>
    );
  }

  const firstUntimedIndex = lines.findIndex(({ startMs }) => startMs === null);
  const toolbar = (
    <XStack flexWrap="wrap" gap="$sm" paddingTop="$xs" paddingBottom="$md">
      <Button
        label={t('timingEditor.tapAlong')}
        icon="finger-print"
        variant="tinted"
        size="small"
        style={{ flexGrow: 1 }}
        onPress={() => startTapAlong(Math.max(0, firstUntimedIndex))}
      />
      <Button
        label={t('timingEditor.shiftAll')}
        icon="swap-horizontal"
        variant="surface"
        size="small"
        style={{ flexGrow: 1 }}
        isDisabled={lines.every(({ startMs }) => startMs === null)}
        onPress={() => setIsShifting(true)}
      />
    </XStack>
  );

  return (
    <>
      <YStack flex={1}>
        <LineList
          session={session}
          selectedLineId={isTapping ? lines[tapIndex]?.id : selectedLineId}
          header={isTapping ? undefined : toolbar}
          renderLine={(line, index) => (
            <TimingRow
              session={session}
              line={line}
              index={index}
              problems={isTapping ? [] : listLineProblems(problems, line.id).filter(isTimingProblem)}
              isExpanded={isTapping ? undefined : line.id === selectedLineId}
              onTapAlong={() => startTapAlong(index)}
              onPress={() => {
                if (isTapping) startTapAlong(index);
                else onSelectLine(line.id === selectedLineId ? undefined : line.id);
              }}
            />
          )}
        />
      </YStack>
      {isTapping ? (
        <TapAlongPanel session={session} lineIndex={tapIndex} onChangeLineIndex={setTapIndex} />
      ) : (
        footer
      )}
      {isShifting && <ShiftSheet session={session} onClose={() => setIsShifting(false)} />}
    </>
  );
}
