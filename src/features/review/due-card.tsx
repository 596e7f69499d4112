import { YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { colorsByScheme } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useSyncStore } from '@/features/sync/sync-store';
import { selectVocabIndex } from '@/features/sync/vocab-index';
import { useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';

import { formatNextReview } from './format-time';
import { useReviewQueue } from './use-review-queue';

const ACCENT_GRADIENT = [colorsByScheme.light.accentText, colorsByScheme.light.accentFill] as const;

/** The due count, the size of the vocabulary and the way into Review. */
export function DueCard(): ReactElement {
  const { t, language } = useTranslation();
  const colors = useColors();
  const { dueCount, nextDueAt, now } = useReviewQueue();
  const wordCount = useSyncStore((state) => state.entriesByWordId.size);
  const songCount = useSyncStore((state) => selectVocabIndex(state).entryCountBySongId.size);
  const isDue = dueCount > 0;
  const detailColor = isDue ? 'onFill' : 'textMuted';
  const savedText = t('review.savedCount', { count: wordCount, value: wordCount.toLocaleString(language) });

  return (
    <LinearGradient
      colors={isDue ? ACCENT_GRADIENT : [colors.surface, colors.surface]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <YStack style={styles.summary}>
        <Text role="heading" variant="section" color={isDue ? 'onFill' : 'text'}>
          {isDue
            ? t('review.dueCount', { count: dueCount, value: dueCount.toLocaleString(language) })
            : t('review.caughtUp')}
        </Text>
        <Text variant="caption" color={detailColor}>
          {songCount > 0 ? t('review.savedFromSongs', { count: songCount, saved: savedText }) : savedText}
        </Text>
        {!isDue && nextDueAt && (
          <Text variant="caption" color={detailColor}>
            {formatNextReview(nextDueAt, now, language)}
          </Text>
        )}
      </YStack>
      <Button
        label={t('review.start')}
        variant={isDue ? 'inverse' : 'neutral'}
        size="small"
        onPress={() => router.navigate('/review')}
        style={styles.button}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
  },
  // The summary takes the free space of a shared row; a button that wraps fills its own.
  summary: { flexGrow: 1000, flexShrink: 1 },
  button: { flexGrow: 1 },
});
