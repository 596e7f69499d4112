import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { SyncPlaceholder } from '@/features/sync/sync-placeholder';
import { useSyncStore } from '@/features/sync/sync-store';
import { useTranslation } from '@/hooks/use-translation';

import { AnswerControls } from './answer-controls';
import { CaughtUpState } from './caught-up-state';
import { Flashcard } from './flashcard';
import { useReviewQueue } from './use-review-queue';
import { useReviewSession } from './use-review-session';

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useSyncStore((state) => state.status);
  if (status === 'ready') return <SessionScreen />;

  return (
    <Screen>
      <ScreenHeader variant="close" title={t('review.title')} />
      <ScreenScrollView>
        <SyncPlaceholder
          status={status}
          icon="albums"
          signedOutTitle={t('vocabulary.signedOut.title')}
          signedOutMessage={t('vocabulary.signedOut.message')}
        />
      </ScreenScrollView>
    </Screen>
  );
}

function SessionScreen(): ReactElement {
  const { t } = useTranslation();
  const queue = useReviewQueue();
  const { card, gradedCount, revealCard, gradeCard, undoGrade } = useReviewSession(queue);
  const undoButton = gradedCount > 0 && (
    <IconButton icon="arrow-undo" iconSize={19} label={t('review.undo')} onPress={undoGrade} />
  );

  if (!card) {
    return (
      <Screen>
        <ScreenHeader variant="close" title={t('review.title')} trailing={undoButton} />
        <ScreenScrollView>
          <CaughtUpState queue={queue} gradedCount={gradedCount} />
        </ScreenScrollView>
      </Screen>
    );
  }

  const position = { number: gradedCount + 1, total: gradedCount + card.dueCount };
  const cardKey = `${gradedCount}/${card.entry.wordId}`;
  return (
    <Screen>
      <ScreenHeader variant="close" title={t('review.title')} trailing={undoButton} />
      <XStack alignItems="center" gap="$md" paddingHorizontal="$lg" paddingBottom="$md">
        <YStack flex={1}>
          <ProgressBar progress={gradedCount / position.total} label={t('review.progress', position)} />
        </YStack>
        <Text aria-hidden variant="caption" color="textMuted" style={{ fontVariant: ['tabular-nums'] }}>
          {`${position.number} / ${position.total}`}
        </Text>
      </XStack>
      <Flashcard key={cardKey} card={card} onReveal={revealCard} />
      <ScreenFooter>
        <AnswerControls
          key={`${cardKey}/${card.isRevealed}`}
          card={card}
          onReveal={revealCard}
          onGrade={gradeCard}
        />
      </ScreenFooter>
    </Screen>
  );
}
