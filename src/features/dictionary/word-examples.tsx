import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/hooks/use-translation';
import type { Word } from '@/lib/api/types';

import { LearnerText } from './learner-text';

export function WordExamples({ word }: { word: Word }): ReactElement | null {
  const { t, language } = useTranslation();
  if (word.examples.length === 0) return null;

  return (
    <CardGroup title={t('dictionary.examples')}>
      {word.examples.map((example) => {
        const attribution = example.source === 'ai' ? t('dictionary.aiExample') : example.credit;
        return (
          <YStack key={example.id} testID="word-example" paddingHorizontal={14} paddingVertical={10}>
            <LearnerText
              tokens={example.tokens}
              size="example"
              align="left"
              isHighlighted={(token) => token.wordId === word.id}
            />
            <YStack gap={2} paddingHorizontal={2}>
              <Text color="textMuted">{example[language] ?? example.en ?? example.es}</Text>
              {attribution !== null && (
                <Text variant="footnote" color="textMuted">
                  {attribution}
                </Text>
              )}
            </YStack>
          </YStack>
        );
      })}
    </CardGroup>
  );
}
