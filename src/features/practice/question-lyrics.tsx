import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import type { AnnotatedToken } from '@/components/ui/annotated-text';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { LearnerText } from '@/features/dictionary/learner-text';
import { getLineTranslation } from '@/features/dictionary/localized-content';
import { LyricText } from '@/features/dictionary/lyric-text';
import { usePositionStore } from '@/features/playback/position-store';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useTranslation } from '@/hooks/use-translation';

import type { Question } from './questions';
import { maskTokens } from './word-matching';

const ELLIPSIS_TOKEN = createPlainToken('⋯');

function createPlainToken(text: string): AnnotatedToken {
  return { simplified: text, traditional: text, pinyin: '', tones: [] };
}

interface QuestionLyricsProps {
  question: Question;
  isAnswered: boolean;
  /** The simplified answers of every question that is still open. */
  hiddenTexts: string[];
}

/** The translation would reveal the answer, so it appears only afterwards. */
export function QuestionLyrics({ question, isAnswered, hiddenTexts }: QuestionLyricsProps): ReactElement {
  const { t, language } = useTranslation();
  const showTranslation = useSettingsStore((settings) => settings.showTranslation);
  const { line, leadInLine, word } = question;
  const isLeadInCurrent = usePositionStore((position) => position.lineIndex === leadInLine?.index);
  const blankToken: AnnotatedToken = { ...createPlainToken(t('practice.blank')), isBlank: true };

  return (
    <YStack gap="$sm" testID="practice-lyrics">
      {leadInLine && (
        <LearnerText
          tokens={maskTokens(leadInLine.tokens, hiddenTexts, ELLIPSIS_TOKEN)}
          size="example"
          color={isLeadInCurrent ? 'text' : 'textMuted'}
          showToneColors={false}
          hasPinyin={() => false}
        />
      )}
      <Card justifyContent="center" gap="$xs" minHeight={116} padding="$md" borderRadius="$xl">
        <LyricText
          tokens={maskTokens(line.tokens, hiddenTexts, blankToken)}
          isHighlighted={(token) => token.wordId === word.id}
        />
        {isAnswered && showTranslation && (
          <Text variant="label" weight="regular" color="textMuted" align="center" maxFontSizeMultiplier={1.6}>
            {getLineTranslation(line, language)}
          </Text>
        )}
      </Card>
    </YStack>
  );
}
