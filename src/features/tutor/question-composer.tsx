import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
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
  const emptyHeight = INPUT_HEIGHT * Math.max(1, useWindowDimensions().fontScale);

  return (
    <>
      <XStack flexWrap="wrap" justifyContent="center" columnGap="$lg">
        {remainingCount !== undefined && (
          <Text variant="caption" color="textMuted">
            {t('tutor.remaining', { remainingCount, limit: limits.tutorQuestionsPerDay })}
          </Text>
        )}
        {characterCount >= COUNTER_THRESHOLD && (
          <Text variant="caption" color={isTooLong ? 'accentText' : 'textMuted'}>
            {isTooLong
              ? `${t('common.tooLong', { limit })} (${characterCount})`
              : `${characterCount} / ${limit}`}
          </Text>
        )}
      </XStack>
      <XStack alignItems="flex-end" gap="$sm">
        <YStack
          flex={1}
          paddingHorizontal="$lg"
          borderRadius={INPUT_HEIGHT / 2}
          backgroundColor="$surfaceInset"
        >
          <TextInput
            aria-label={t('tutor.placeholder')}
            placeholder={t('tutor.placeholder')}
            value={text}
            onChangeText={onChangeText}
            editable={!isLimitReached}
            multiline
            style={[styles.input, text === '' && { height: emptyHeight }]}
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
  input: { minHeight: INPUT_HEIGHT, maxHeight: 120, paddingTop: 13, paddingBottom: 13, lineHeight: 22 },
});
