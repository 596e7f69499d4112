import { XStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenFooter } from '@/components/ui/screen';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useTranslation } from '@/hooks/use-translation';

import type { Problem } from '../draft/draft-problems';
import { type DraftSession, selectIsSaved } from '../draft/draft-session';
import { invalidateCatalogue } from '../editor-cache';

const MAX_LISTED_PROBLEM_COUNT = 20;

interface PublishBarProps {
  session: DraftSession;
  problems: Problem[];
  /** An upload or an AI draft is about to change the song. */
  isBusy: boolean;
  onShowProblem: (problem: Problem) => void;
}

export function PublishBar({ session, problems, isBusy, onShowProblem }: PublishBarProps): ReactElement {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const canUndo = useStore(session.store, ({ undoStack }) => undoStack.length > 0);
  const isValidated = useStore(session.store, (state) => selectIsSaved(state) && state.saveError === null);
  const { status, hasUnpublishedChanges } = useStore(session.store, ({ draft }) => draft);
  const isUpToDate = status === 'published' && !hasUnpublishedChanges && isValidated;
  const publication = useMutation({
    mutationFn: () => session.publishSong(),
    onError: showErrorToast,
    onSuccess() {
      invalidateCatalogue();
      showToast({ message: t('songEditor.publishedToast'), type: 'success' });
    },
  });
  const problemSummary = t('songEditor.problemCount', { count: problems.length });

  return (
    <ScreenFooter>
      <XStack flexWrap="wrap" alignItems="center" columnGap="$md">
        <IconButton
          icon="arrow-undo"
          iconSize={20}
          label={t('common.undo')}
          isDisabled={!canUndo}
          onPress={() => session.undoEdit()}
        />
        {problems.length > 0 && (
          <Button label={problemSummary} variant="link" size="small" onPress={() => setIsListOpen(true)} />
        )}
        <Button
          label={t(isUpToDate ? 'songEditor.published' : 'songEditor.publish')}
          icon={isUpToDate ? 'checkmark' : undefined}
          style={{ flexGrow: 1 }}
          isDisabled={problems.length > 0 || !isValidated || isBusy || isUpToDate}
          isLoading={publication.isPending}
          onPress={() => publication.mutate()}
        />
      </XStack>
      <ActionSheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        title={problemSummary}
        actions={problems.slice(0, MAX_LISTED_PROBLEM_COUNT).map((problem) => ({
          label:
            problem.lineNumber === undefined
              ? problem.getMessage()
              : t('songEditor.lineProblem', { number: problem.lineNumber, message: problem.getMessage() }),
          icon: 'alert-circle-outline',
          onPress: () => onShowProblem(problem),
        }))}
      />
    </ScreenFooter>
  );
}
