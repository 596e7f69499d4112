import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { FieldError } from '@/components/ui/text-field';
import { useTranslation } from '@/hooks/use-translation';

import { useAudioDuration } from './audio/use-draft-audio';
import { isTimingProblem, type Problem } from './draft/draft-problems';
import type { DraftSession } from './draft/draft-session';
import type { DraftLine } from './draft/draft-types';
import { formatTimestamp, getLineRange } from './draft/timing-edits';
import { useDraftLines } from './draft/use-draft-session';

export interface LineRowProps {
  session: DraftSession;
  line: DraftLine;
  index: number;
  /** Those of this line only. */
  problems: Problem[];
}

export function LineTimes({ session, index, problems }: Omit<LineRowProps, 'line'>): ReactElement {
  const { t } = useTranslation();
  const range = getLineRange(useDraftLines(session), index, useAudioDuration(session));
  // Without audio, the last line's open end resolves to its start.
  const timestamps = range && [...new Set([range.startMs, range.endMs])].map(formatTimestamp);
  const times = timestamps?.join(' – ') ?? t('lyricEditor.untimed');

  return (
    <Text
      variant="footnote"
      color={problems.some(isTimingProblem) ? 'accentText' : 'textMuted'}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {`${index + 1}  ·  ${times}`}
    </Text>
  );
}

/** Leaves out a missing start time, which LineTimes already shows. */
export function LineProblems({ line, problems }: Pick<LineRowProps, 'line' | 'problems'>): ReactElement {
  const shownProblems = problems.filter((problem) => line.startMs !== null || !isTimingProblem(problem));
  return (
    <YStack marginLeft={-4} gap={2}>
      {shownProblems.map(({ getMessage }, index) => (
        <FieldError key={index} message={getMessage()} isSilent />
      ))}
    </YStack>
  );
}
