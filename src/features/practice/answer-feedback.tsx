import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/hooks/use-translation';

import { MIN_STREAK_LENGTH } from './round';

interface AnswerFeedbackProps {
  isCorrect: boolean;
  /** The answer with its pinyin and meaning. */
  explanation: string;
  streak: number;
}

export function AnswerFeedback({ isCorrect, explanation, streak }: AnswerFeedbackProps): ReactElement {
  const { t } = useTranslation();
  const color = isCorrect ? 'successText' : 'accentText';

  return (
    <Animated.View entering={FadeIn} testID="practice-feedback">
      <YStack
        gap={2}
        paddingHorizontal="$lg"
        paddingVertical={10}
        borderRadius="$lg"
        backgroundColor={isCorrect ? '$successTint' : '$accentTint'}
      >
        <XStack flexWrap="wrap" alignItems="center" gap={6}>
          <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} color={color} />
          <Text
            variant="headline"
            color={color}
            maxFontSizeMultiplier={1.4}
            style={{ flexGrow: 1, flexShrink: 1 }}
          >
            {t(isCorrect ? 'practice.correct' : 'practice.incorrect')}
          </Text>
          {streak >= MIN_STREAK_LENGTH && (
            <Badge variant="warning" icon="flame" label={t('practice.streak', { count: streak })} />
          )}
        </XStack>
        <Text numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {explanation}
        </Text>
      </YStack>
    </Animated.View>
  );
}
