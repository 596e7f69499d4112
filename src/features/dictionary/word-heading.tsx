import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useTranslation } from '@/hooks/use-translation';
import type { Schemas } from '@/lib/api/types';

import { HskBadge } from './hsk-badge';
import { LearnerText } from './learner-text';
import type { WordSelection } from './word-selection';

interface WordHeadingProps {
  token: WordSelection['token'];
  word: Schemas['VocabWord'] | undefined;
  /** Buttons, beside the word. */
  children: ReactNode;
}

export function WordHeading({ token, word, children }: WordHeadingProps): ReactElement {
  const { t } = useTranslation();
  const script = useSettingsStore((settings) => settings.script);
  // The dictionary's reading, without the line's tone changes. The traditional form is the
  // token's, because it depends on the sense.
  const headword = word
    ? { ...token, simplified: word.hanzi, pinyin: word.pinyin, tones: word.tones }
    : token;
  const otherForm = script === 'simplified' ? headword.traditional : headword.simplified;

  return (
    <YStack gap="$sm">
      <XStack flexWrap="wrap" alignItems="flex-end" justifyContent="space-between" gap="$sm">
        <YStack maxWidth="100%">
          <LearnerText tokens={[headword]} size="display" align="left" showToneColors />
        </YStack>
        <XStack alignItems="center" gap="$sm" paddingBottom="$sm">
          {children}
        </XStack>
      </XStack>
      <XStack flexWrap="wrap" gap="$sm">
        {word && <HskBadge hskLevel={word.hskLevel} />}
        <Badge
          label={t('dictionary.tones', { count: headword.tones.length, tones: headword.tones.join(' · ') })}
        />
        {otherForm !== headword[script] && <Badge label={otherForm} />}
      </XStack>
    </YStack>
  );
}
