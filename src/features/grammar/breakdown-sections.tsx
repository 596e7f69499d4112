import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { CardGroup } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { LearnerText } from '@/features/dictionary/learner-text';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useTranslation } from '@/hooks/use-translation';
import type { Schemas } from '@/lib/api/types';
import { convertQuotedWords, joinTokenText } from '@/lib/token-text';

interface BreakdownSectionsProps {
  breakdown: Schemas['GrammarBreakdown'];
  onWordPress: (token: Schemas['TextToken']) => void;
}

export function BreakdownSections({ breakdown, onWordPress }: BreakdownSectionsProps): ReactElement {
  const { t } = useTranslation();
  const script = useSettingsStore((settings) => settings.script);
  const { pattern, summary, parts, reuse } = breakdown;
  const quotedTokens = [...reuse, ...parts].flatMap(({ tokens }) => tokens);
  const convertText = (text: string): string => convertQuotedWords(text, quotedTokens, script);

  return (
    <>
      <CardGroup title={t('grammar.structure')}>
        <YStack gap="$xs" padding="$lg">
          <Text variant="headline" color="accentText">
            {convertText(pattern)}
          </Text>
          <Text>{convertText(summary)}</Text>
        </YStack>
      </CardGroup>
      <CardGroup title={t('grammar.parts')}>
        {parts.map(({ tokens, pinyin, gloss, role }, index) => (
          <PartRow
            key={index}
            segment={joinTokenText(tokens, script)}
            pinyin={pinyin}
            gloss={convertText(gloss)}
            role={convertText(role)}
          />
        ))}
      </CardGroup>
      <CardGroup title={t('grammar.reuse')} footer={t('grammar.aiNotice')}>
        {reuse.map(({ tokens, translation }, index) => (
          <YStack key={index} testID="reuse-example" gap={2} paddingHorizontal="$lg" paddingVertical="$md">
            <LearnerText
              tokens={tokens}
              size="example"
              align="left"
              isHighlighted={(token) => token.wordId !== null && pattern.includes(token.text)}
              onTokenPress={(tokenIndex) => onWordPress(tokens[tokenIndex]!)}
            />
            <Text variant="label" weight="regular" color="textMuted">
              {translation}
            </Text>
          </YStack>
        ))}
      </CardGroup>
    </>
  );
}

/** Three columns. Beside a long segment, the gloss and the role move to a line of their own. */
function PartRow({ segment, pinyin, gloss, role }: Omit<Schemas['GrammarPart'], 'tokens'>): ReactElement {
  return (
    <XStack
      testID="grammar-part"
      flexWrap="wrap"
      alignItems="center"
      columnGap="$md"
      rowGap="$xs"
      paddingHorizontal="$lg"
      paddingVertical="$md"
    >
      <YStack minWidth="28%" flexShrink={1}>
        <Text variant="section">{segment}</Text>
        <Text variant="caption" color="textMuted">
          {pinyin}
        </Text>
      </YStack>
      <XStack
        flexGrow={1}
        flexBasis={140}
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        gap="$xs"
      >
        <YStack flexShrink={1}>
          <Text>{gloss}</Text>
        </YStack>
        <YStack flexShrink={1}>
          <Badge label={role} />
        </YStack>
      </XStack>
    </XStack>
  );
}
