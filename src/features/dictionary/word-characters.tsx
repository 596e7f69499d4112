import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/hooks/use-translation';
import type { Word } from '@/lib/api/types';

import { LearnerText } from './learner-text';

export function WordCharacters({ word }: { word: Word }): ReactElement | null {
  const { t, language } = useTranslation();
  if (word.characters.length < 2) return null;

  return (
    <CardGroup title={t('dictionary.characters')}>
      {word.characters.map(({ hanzi, traditional, pinyin, tone, meaningEn, meaningEs }, index) => (
        <XStack
          key={index}
          alignItems="center"
          gap="$sm"
          paddingLeft="$sm"
          paddingRight="$lg"
          paddingVertical="$sm"
        >
          <YStack minWidth={56}>
            <LearnerText
              tokens={[{ simplified: hanzi, traditional, pinyin, tones: [tone] }]}
              size="small"
              showToneColors
            />
          </YStack>
          <YStack flex={1}>
            <Text>{(language === 'es' && meaningEs) || meaningEn}</Text>
          </YStack>
        </XStack>
      ))}
    </CardGroup>
  );
}
