import { styled } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/hooks/use-translation';

import { parseAnswer } from './parse-answer';
import { TypingDots } from './typing-dots';

const TAIL_RADIUS = 6;

const Bubble = styled(YStack, {
  flexShrink: 1,
  gap: '$sm',
  paddingHorizontal: '$lg',
  paddingVertical: '$md',
  borderRadius: '$lg',
});
const TutorBubble = styled(Bubble, { borderBottomLeftRadius: TAIL_RADIUS, backgroundColor: '$surface' });

export function QuestionBubble({ text }: { text: string }): ReactElement {
  return (
    <Bubble
      alignSelf="flex-end"
      maxWidth="85%"
      borderBottomRightRadius={TAIL_RADIUS}
      backgroundColor="$accentFill"
    >
      <Text color="onFill">{text}</Text>
    </Bubble>
  );
}

export function AnswerBubble({ text, onReport }: { text: string; onReport: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <XStack alignItems="flex-end">
      <TutorBubble testID="tutor-answer">
        {parseAnswer(text).map(({ marker, spans }, blockIndex) => (
          <XStack key={blockIndex} gap="$sm">
            {marker !== null && <Text color="textMuted">{marker}</Text>}
            <Text selectable style={styles.paragraph}>
              {spans.map((span, spanIndex) => (
                <Text
                  key={spanIndex}
                  weight={span.style === 'plain' ? 'regular' : 'semibold'}
                  color={span.style === 'strong' ? 'accentText' : 'text'}
                >
                  {span.text}
                </Text>
              ))}
            </Text>
          </XStack>
        ))}
      </TutorBubble>
      <IconButton
        icon="flag-outline"
        label={t('reports.reportAnswer')}
        variant="plain"
        color="textMuted"
        iconSize={16}
        onPress={onReport}
      />
    </XStack>
  );
}

export function PendingAnswerBubble(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('tutor.thinking')} style={styles.pendingAnswer}>
      <TutorBubble>
        <TypingDots />
      </TutorBubble>
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { flexShrink: 1 },
  pendingAnswer: { alignSelf: 'flex-start' },
});
