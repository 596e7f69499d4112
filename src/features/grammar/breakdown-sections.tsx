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
  return (
    <>
      <CardGroup title={t('grammar.structure')}>
        <YStack gap="$xs" padding="$lg">
          <Text variant="headline" color="accentText">
            {convertQuotedWords(pattern, quotedTokens, script)}
          </Text>
          <Text>{convertQuotedWords(summary, quotedTokens, script)}</Text>
        </YStack>
      </CardGroup>
      <CardGroup title={t('grammar.parts')}>
        {parts.map((part, index) => (
          <PartRow key={index} part={part} />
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

function PartRow({ part }: { part: Schemas['GrammarPart'] }): ReactElement {
  const script = useSettingsStore((settings) => settings.script);
  return (
    <XStack testID="grammar-part" alignItems="center" gap="$md" paddingHorizontal="$lg" paddingVertical="$md">
      <YStack width="32%">
        <Text variant="section">{joinTokenText(part.tokens, script)}</Text>
        <Text variant="caption" color="textMuted">
          {part.pinyin}
        </Text>
      </YStack>
      <XStack flex={1} flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$xs">
        <Text style={{ flexShrink: 1 }}>{part.gloss}</Text>
        <YStack flexShrink={1}>
          <Badge label={part.role} />
        </YStack>
      </XStack>
    </XStack>
  );
}
