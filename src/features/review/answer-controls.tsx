import { XStack } from '@tamagui/stacks';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';

import { formatInterval } from './format-time';
import { getNextIntervalDays, type Grade, GRADES } from './schedule';
import type { ReviewCard } from './use-review-session';

/** Each set of controls appears under the finger that pressed the previous one. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

const colorsByGrade: Record<Grade, { background: ColorName; foreground: ColorName }> = {
  again: { background: 'accentTint', foreground: 'accentText' },
  good: { background: 'successFill', foreground: 'onFill' },
  easy: { background: 'infoTint', foreground: 'infoText' },
};

interface AnswerControlsProps {
  card: ReviewCard;
  onReveal: () => void;
  onGrade: (grade: Grade) => void;
}

/** Needs a key for each side of each card, because it ignores presses right after it mounts. */
export function AnswerControls({ card, onReveal, onGrade }: AnswerControlsProps): ReactElement {
  const { t, language } = useTranslation();
  const colors = useColors();
  const [isDisabled, setIsDisabled] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsDisabled(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!card.isRevealed) {
    return (
      <Button label={t('review.reveal')} isDisabled={isDisabled} onPress={onReveal} style={styles.control} />
    );
  }

  return (
    <XStack gap={10}>
      {GRADES.map((grade) => {
        const { background, foreground } = colorsByGrade[grade];
        const label = t(`review.grades.${grade}`);
        const interval = formatInterval(getNextIntervalDays(card.entry, grade), language);
        return (
          <ScalePressable
            key={grade}
            aria-label={`${label}, ${interval}`}
            disabled={isDisabled}
            hasHaptics
            onPress={() => onGrade(grade)}
            style={[styles.control, styles.grade, { backgroundColor: colors[background] }]}
          >
            <Text variant="headline" color={foreground} align="center" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
            <Text variant="caption" color={foreground} align="center" maxFontSizeMultiplier={1.3}>
              {interval}
            </Text>
          </ScalePressable>
        );
      })}
    </XStack>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: 62, borderRadius: radii.lg },
  grade: { flex: 1, justifyContent: 'center', padding: spacing.xs },
});
