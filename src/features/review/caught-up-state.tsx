import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/lib/navigate-back';

import { formatNextReview } from './format-time';
import type { LiveReviewQueue } from './use-review-queue';

interface CaughtUpStateProps {
  queue: LiveReviewQueue;
  gradedCount: number;
}

export function CaughtUpState({ queue, gradedCount }: CaughtUpStateProps): ReactElement {
  const { t, language } = useTranslation();
  const { nextDueAt, now, deferredNewCount, raiseNewCardLimit } = queue;
  const lines = [
    gradedCount > 0 && t('review.gradedCount', { count: gradedCount }),
    nextDueAt ? formatNextReview(nextDueAt, now, language) : t('vocabulary.empty.title'),
  ];

  return (
    <YStack flexGrow={1} gap="$md">
      <EmptyState
        icon="checkmark-done"
        title={t('review.caughtUp')}
        message={lines.filter(Boolean).join('\n')}
      />
      {deferredNewCount > 0 && (
        <Card gap="$md">
          <Text color="textMuted" align="center">
            {t('review.deferredCount', {
              count: deferredNewCount,
              value: deferredNewCount.toLocaleString(language),
            })}
          </Text>
          <Button label={t('review.learnMore')} icon="add" variant="tinted" onPress={raiseNewCardLimit} />
        </Card>
      )}
      <Button label={t('common.done')} onPress={navigateBack} />
    </YStack>
  );
}
