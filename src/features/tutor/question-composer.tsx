import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { spacing } from '@/constants/layout';
import { useTranslation } from '@/hooks/use-translation';
import { limits } from '@/lib/api/limits.generated';
import { countCharacters } from '@/lib/count-characters';

const COUNTER_THRESHOLD = 400;
const INPUT_HEIGHT = 48;

interface QuestionComposerProps {
  text: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  canSend: boolean;
  /** Undefined until the quota is loaded. */
  remainingCount: number | undefined;
}

export function QuestionComposer({
  text,
  onChangeText,
  onSend,
  canSend,
  remainingCount,
}: QuestionComposerProps): ReactElement {
  const { t } = useTranslation();
  const characterCount = countCharacters(text.trim());
  const limit = limits.tutorQuestionLength;
  const isTooLong = characterCount > limit;
  const isLimitReached = remainingCount === 0;

  return (
    <>
      <XStack flexWrap="wrap" justifyContent="center" columnGap="$lg">
        {remainingCount !== undefined && (
          <Text variant="caption" color="textMuted" align="center">
            {t('tutor.remaining', { count: remainingCount, limit: limits.tutorQuestionsPerDay })}
          </Text>
        )}
        {characterCount >= COUNTER_THRESHOLD && (
          <Text variant="caption" color={isTooLong ? 'accentText' : 'textMuted'} align="center">
            {isTooLong
              ? `${t('common.tooLong', { limit })} · ${characterCount}/${limit}`
              : `${characterCount} / ${limit}`}
          </Text>
        )}
      </XStack>
      <XStack alignItems="flex-end" gap="$sm">
        <YStack
          position="relative"
          flex={1}
          borderRadius={INPUT_HEIGHT / 2}
          backgroundColor="$surfaceInset"
          opacity={isLimitReached ? 0.5 : 1}
          aria-disabled={isLimitReached}
        >
          {/* While the input is empty this text sets its height, which a native placeholder does not when it wraps. */}
          {text === '' && (
            <Text aria-hidden color="textMuted" style={styles.text}>
              {t('tutor.placeholder')}
            </Text>
          )}
          <TextInput
            aria-label={t('tutor.placeholder')}
            value={text}
            onChangeText={onChangeText}
            editable={!isLimitReached}
            multiline
            style={[styles.text, text === '' ? StyleSheet.absoluteFill : styles.filledInput]}
          />
        </YStack>
        <IconButton
          icon="arrow-up"
          label={t('tutor.send')}
          variant="primary"
          size={INPUT_HEIGHT}
          isDisabled={!canSend || characterCount === 0 || isTooLong}
          onPress={onSend}
        />
      </XStack>
    </>
  );
}

const styles = StyleSheet.create({
  text: {
    paddingHorizontal: spacing.lg,
    paddingTop: 13,
    paddingBottom: 13,
    fontSize: 16,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  filledInput: { minHeight: INPUT_HEIGHT, maxHeight: 120 },
});
