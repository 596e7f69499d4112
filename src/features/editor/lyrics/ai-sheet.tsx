import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card, CardGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/hooks/use-translation';
import { getErrorMessage } from '@/lib/api/api-error';

import type { DraftSession } from '../draft/draft-session';
import { countUntranslatedTexts } from '../draft/line-edits';
import { useDraftLines } from '../draft/use-draft-session';
import { countIncompleteWords, useDraftWords } from '../words/draft-words';
import { AI_TASKS } from './ai-drafting';
import type { AiDrafting } from './use-ai-drafting';

interface AiSheetProps {
  session: DraftSession;
  aiDrafting: AiDrafting;
  onClose: () => void;
}

export function AiSheet(props: AiSheetProps): ReactElement {
  const { aiDrafting, onClose } = props;
  const { t } = useTranslation();

  return (
    <Sheet isOpen onClose={onClose} title={t('lyricEditor.ai.title')}>
      {aiDrafting.isRunning ? <RunProgress aiDrafting={aiDrafting} /> : <TaskPicker {...props} />}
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

function TaskPicker({ session, aiDrafting, onClose }: AiSheetProps): ReactElement {
  const { t } = useTranslation();
  const lines = useDraftLines(session);
  const [isChosenByTask, setIsChosenByTask] = useState({ en: true, es: true, words: true });
  const { data: words, error } = useDraftWords(session);
  const countByTask = {
    en: countUntranslatedTexts(lines, 'en'),
    es: countUntranslatedTexts(lines, 'es'),
    words: words && countIncompleteWords(words),
  };
  const openTasks = AI_TASKS.filter((task) => countByTask[task] !== 0);
  const chosenTasks = openTasks.filter((task) => isChosenByTask[task]);

  function describeCount(count: number | undefined): string {
    if (count === undefined) return error ? getErrorMessage(error, t) : t('common.loading');
    return count === 0 ? t('lyricEditor.ai.complete') : t('lyricEditor.ai.missingCount', { count });
  }

  return (
    <>
      <CardGroup footer={t('lyricEditor.ai.explanation')}>
        {AI_TASKS.map((task) => {
          const texts = {
            title: t(`lyricEditor.ai.tasks.${task}`),
            subtitle: describeCount(countByTask[task]),
          };
          return openTasks.includes(task) ? (
            <SwitchRow
              key={task}
              {...texts}
              value={isChosenByTask[task]}
              onChange={(isChosen) => setIsChosenByTask({ ...isChosenByTask, [task]: isChosen })}
            />
          ) : (
            <Row
              key={task}
              {...texts}
              trailing={<Icon name="checkmark-circle" size={24} color="successText" />}
            />
          );
        })}
      </CardGroup>
      {openTasks.length === 0 ? (
        <Button label={t('common.done')} onPress={onClose} />
      ) : (
        <Button
          label={t('lyricEditor.ai.start')}
          icon="sparkles"
          isDisabled={chosenTasks.length === 0}
          onPress={() => aiDrafting.startDrafting(chosenTasks)}
        />
      )}
    </>
  );
}
