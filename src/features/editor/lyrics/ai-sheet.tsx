import { XStack, YStack } from '@tamagui/stacks';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card, CardGroup, SectionLabel } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/hooks/use-translation';
import { getErrorMessage } from '@/lib/api/api-error';

import type { DraftSession } from '../draft/draft-session';
import { countUntranslatedTexts } from '../draft/line-edits';
import { listTokenLocations, type TokenLocation } from '../draft/token-edits';
import { useDraftLines } from '../draft/use-draft-session';
import { AI_TASKS, type AiTask, fetchIncompleteWords } from './ai-drafting';
import type { AiDrafting } from './use-ai-drafting';

interface AiSheetProps {
  session: DraftSession;
  aiDrafting: AiDrafting;
  onOpenToken: (location: TokenLocation) => void;
  onClose: () => void;
}

export function AiSheet({ session, aiDrafting, onOpenToken, onClose }: AiSheetProps): ReactElement {
  const { t } = useTranslation();
  const lines = useDraftLines(session);
  const { isRunning, draftedWords, startDrafting } = aiDrafting;

  function openWord(id: string): void {
    const [location] = listTokenLocations(lines, ({ wordId }) => wordId === id);
    if (location) onOpenToken(location);
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('lyricEditor.ai.title')}>
      {isRunning ? (
        <RunProgress aiDrafting={aiDrafting} />
      ) : (
        <TaskPicker session={session} onStart={startDrafting} />
      )}
      {!isRunning && draftedWords.length > 0 && (
        <YStack gap="$xs">
          <SectionLabel>{t('lyricEditor.ai.draftedWords')}</SectionLabel>
          <XStack flexWrap="wrap" columnGap="$sm">
            {draftedWords.map(({ id, hanzi }) => (
              <Chip key={id} role="button" label={hanzi} onPress={() => openWord(id)} />
            ))}
          </XStack>
        </YStack>
      )}
    </Sheet>
  );
}

function RunProgress({
  aiDrafting: { progress, stopDrafting },
}: Pick<AiSheetProps, 'aiDrafting'>): ReactElement {
  const { t } = useTranslation();
  const label = t(progress ? `lyricEditor.ai.tasks.${progress.task}` : 'lyricEditor.ai.running');

  return (
    <>
      <Card gap="$md">
        <Text weight="semibold">{label}</Text>
        <ProgressBar label={label} progress={progress ? progress.completedCount / progress.totalCount : 0} />
        {progress && (
          <Text variant="caption" color="textMuted">
            {t('lyricEditor.ai.progress', { completed: progress.completedCount, total: progress.totalCount })}
          </Text>
        )}
      </Card>
      <Button label={t('lyricEditor.ai.stop')} variant="neutral" onPress={stopDrafting} />
    </>
  );
}

function TaskPicker({
  session,
  onStart,
}: {
  session: DraftSession;
  onStart: (tasks: AiTask[]) => void;
}): ReactElement {
  const { t } = useTranslation();
  const lines = useDraftLines(session);
  const [isChosenByTask, setIsChosenByTask] = useState({ en: true, es: true, words: true });
  const { data: incompleteWords, error } = useQuery({
    queryKey: ['draft-incomplete-words', session.draftId],
    queryFn: () => fetchIncompleteWords(session),
    gcTime: 0,
    staleTime: 0,
  });
  const countByTask = {
    en: countUntranslatedTexts(lines, 'en'),
    es: countUntranslatedTexts(lines, 'es'),
    words: incompleteWords?.length,
  };
  const tasks = AI_TASKS.filter((task) => isChosenByTask[task] && countByTask[task] !== 0);

  function describeCount(count: number | undefined): string {
    if (count === undefined) return error ? getErrorMessage(error, t) : t('common.loading');
    return count === 0 ? t('lyricEditor.ai.complete') : t('lyricEditor.ai.missingCount', { count });
  }

  return (
    <>
      <CardGroup footer={t('lyricEditor.ai.explanation')}>
        {AI_TASKS.map((task) => (
          <SwitchRow
            key={task}
            title={t(`lyricEditor.ai.tasks.${task}`)}
            subtitle={describeCount(countByTask[task])}
            value={tasks.includes(task)}
            isDisabled={countByTask[task] === 0}
            onChange={(isChosen) => setIsChosenByTask({ ...isChosenByTask, [task]: isChosen })}
          />
        ))}
      </CardGroup>
      <Button
        label={t('lyricEditor.ai.start')}
        icon="sparkles"
        isDisabled={tasks.length === 0}
        onPress={() => onStart(tasks)}
      />
    </>
  );
}
