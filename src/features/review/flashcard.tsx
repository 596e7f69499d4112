import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useLayoutEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/layout';
import { HskBadge } from '@/features/dictionary/hsk-badge';
import { LearnerText } from '@/features/dictionary/learner-text';
import { getWordMeanings } from '@/features/dictionary/localized-content';
import { SourceLineCard } from '@/features/dictionary/source-line-card';
import { SpeakButton } from '@/features/dictionary/speak-button';
import { createEntryToken } from '@/features/dictionary/word-selection';
import { useSettingsStore } from '@/features/settings/settings-store';
import type { VocabEntry } from '@/features/sync/engine/sync-types';
import { isNewEntry } from '@/features/sync/vocab-index';
import { useColors } from '@/hooks/use-colors';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useTranslation } from '@/hooks/use-translation';

import type { ReviewCard } from './use-review-session';

const FLIP_DURATION_MS = 260;
const EDGE_ON_DEGREES = -90;

/** Longer words are smaller, so that all but the longest sayings fit one row of a 320-point screen. */
function getWordSize({ word }: VocabEntry): 'flashcard' | 'display' | 'large' {
  const syllableCount = word.tones.length;
  if (syllableCount <= 3) return 'flashcard';
  return syllableCount === 4 ? 'display' : 'large';
}

export function Flashcard({ card, onReveal }: { card: ReviewCard; onReveal: () => void }): ReactElement {
  const colors = useColors();
  const { entry, isRevealed } = card;
  const rotationDegrees = useSharedValue(0);
  const flipStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 1200 }, { rotateY: `${rotationDegrees.get()}deg` }],
  }));

  // Only one side is ever mounted, so a screen reader cannot reach the answer early.
  useLayoutEffect(() => {
    if (!isRevealed) return;
    rotationDegrees.set(EDGE_ON_DEGREES);
    rotationDegrees.set(withTiming(0, { duration: FLIP_DURATION_MS }));
  }, [isRevealed, rotationDegrees]);

  // iOS sorts sibling views by depth. View flattening would make the screen's background a sibling of the card, and
  // hide the half of the card that rotates away.
  return (
    <View collapsable={false} style={styles.container}>
      <Animated.View testID="flashcard" style={[styles.card, { backgroundColor: colors.surface }, flipStyle]}>
        {isRevealed ? <CardBack entry={entry} /> : <CardFront entry={entry} onPress={onReveal} />}
      </Animated.View>
    </View>
  );
}

function CardFront({ entry, onPress }: { entry: VocabEntry; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const script = useSettingsStore((settings) => settings.script);
  const token = createEntryToken(entry);

  return (
    <Pressable
      role="button"
      aria-label={token[script]}
      accessibilityLanguage="zh-CN"
      accessibilityHint={t('review.reveal')}
      onPress={onPress}
      style={styles.front}
    >
      <XStack minHeight={24}>
        {isNewEntry(entry) && <Badge variant="info" label={t('review.newWord')} />}
      </XStack>
      {/* Tone colours would give away part of the answer. */}
      <LearnerText
        tokens={[token]}
        size={getWordSize(entry)}
        hasPinyin={() => false}
        showToneColors={false}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('review.flipHint')}
      </Text>
    </Pressable>
  );
}

function CardBack({ entry }: { entry: VocabEntry }): ReactElement {
  const { language } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const { word } = entry;
  const [firstMeaning, ...otherMeanings] = getWordMeanings(word, language);

  return (
    <ScrollView contentContainerStyle={[styles.back, isShortWindow && styles.paneRow]}>
      <View style={isShortWindow ? styles.pane : styles.column}>
        <XStack alignItems="center" justifyContent="space-between" minHeight={44}>
          <HskBadge hskLevel={word.hskLevel} />
          <SpeakButton word={word} />
        </XStack>
        <View style={[styles.answer, isShortWindow && styles.answerRow]}>
          <LearnerText tokens={[createEntryToken(entry)]} size={getWordSize(entry)} />
          <YStack flexShrink={1} gap="$sm">
            <Text variant="bodyLarge" align="center">
              {firstMeaning}
            </Text>
            {otherMeanings.length > 0 && (
              <Text color="textMuted" align="center">
                {otherMeanings.join('; ')}
              </Text>
            )}
          </YStack>
        </View>
      </View>
      {entry.sourceLine && (
        <View style={isShortWindow && styles.pane}>
          <SourceLineCard entry={entry} background="background" />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: spacing.lg },
  card: { flex: 1, borderRadius: radii.xl, overflow: 'hidden' },
  front: { flex: 1, alignItems: 'center', justifyContent: 'space-between', padding: spacing.xl },
  back: { flexGrow: 1, padding: spacing.lg },
  paneRow: { flexDirection: 'row', gap: spacing.lg },
  pane: { flex: 1 },
  column: { flexGrow: 1, gap: spacing.xs },
  answer: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingBottom: spacing.lg },
  answerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
