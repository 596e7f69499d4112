import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenFooter } from '@/components/ui/screen';
import { spacing } from '@/constants/layout';
import { getWordMeanings } from '@/features/dictionary/localized-content';
import { playback } from '@/features/playback/playback';
import { usePlaybackStore } from '@/features/playback/playback-store';
import { AudioNotice } from '@/features/player/audio-notice';
import { formatRate, getNextRate } from '@/features/player/playback-rates';
import { useAudioFailure } from '@/features/player/use-audio-failure';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useTranslation } from '@/hooks/use-translation';
import type { TextToken } from '@/lib/api/types';

import { AnswerFeedback } from './answer-feedback';
import { ListeningStatus } from './listening-status';
import { OptionButton, type OptionStatus } from './option-button';
import { QuestionLyrics } from './question-lyrics';
import type { Question } from './questions';
import { getScore, type Round } from './round';
import { RoundProgress } from './round-progress';

/** Fits the feedback, so that the options do not move when it appears. */
const STATUS_MIN_HEIGHT = 88;
const CONTROL_HEIGHT = 52;

interface QuestionViewProps {
  round: Round;
  question: Question;
  onChoose: (choice: TextToken) => void;
  onContinue: () => void;
}

export function QuestionView({ round, question, onChoose, onContinue }: QuestionViewProps): ReactElement {
  const { t, language } = useTranslation();
  const script = useSettingsStore((settings) => settings.script);
  const hasAudioFailed = useAudioFailure() !== null;
  const { questions, choices, questionIndex } = round;
  const { token, word, line, options } = question;
  const choice = choices[questionIndex];
  const explanation = `${token[script]} ${token.pinyin} · ${getWordMeanings(word, language).slice(0, 2).join('; ')}`;

  function getOptionStatus(option: TextToken): OptionStatus | null {
    if (!choice) return null;
    if (option === token) return 'correct';
    return option === choice ? 'incorrect' : null;
  }

  function chooseOption(option: TextToken): void {
    if (choice) return;
    const isCorrect = option === token;
    void notificationAsync(isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
    AccessibilityInfo.announceForAccessibility(
      `${t(isCorrect ? 'practice.correct' : 'practice.incorrect')} ${explanation}`,
    );
    onChoose(option);
  }

  return (
    <>
      <RoundProgress round={round} />
      <ScrollView key={questionIndex} tabIndex={0} contentContainerStyle={styles.content}>
        <Animated.View entering={FadeInRight} style={styles.lyrics}>
          <QuestionLyrics
            question={question}
            isAnswered={choice !== undefined}
            hiddenTexts={questions.slice(choices.length).map((open) => open.token.simplified)}
          />
        </Animated.View>
        <XStack flexGrow={1} flexWrap="wrap" alignContent="stretch" gap="$sm">
          {options.map((option) => (
            <OptionButton
              key={option.wordId}
              option={option}
              status={getOptionStatus(option)}
              isDisabled={choice ? getOptionStatus(option) === null : hasAudioFailed}
              onPress={() => chooseOption(option)}
            />
          ))}
        </XStack>
      </ScrollView>
      <ScreenFooter>
        <YStack justifyContent="center" gap="$sm" minHeight={STATUS_MIN_HEIGHT}>
          <AudioNotice onRetry={() => playback.playRange(line)} />
          {!choice && !hasAudioFailed && <ListeningStatus />}
          {choice && (
            <AnswerFeedback
              isCorrect={choice === token}
              explanation={explanation}
              streak={getScore(round).currentStreak}
            />
          )}
        </YStack>
        <XStack alignItems="center" gap="$sm">
          <IconButton
            icon="refresh"
            label={t('practice.replay')}
            variant="tinted"
            size={CONTROL_HEIGHT}
            onPress={() => playback.playRange(line)}
          />
          <SpeedButton />
          <Button
            label={t(questionIndex === questions.length - 1 ? 'practice.finish' : 'practice.next')}
            isDisabled={!choice}
            onPress={onContinue}
            style={styles.continueButton}
          />
        </XStack>
      </ScreenFooter>
    </>
  );
}

function SpeedButton(): ReactElement {
  const { t, language } = useTranslation();
  const rate = usePlaybackStore((state) => state.rate);
  const rateText = formatRate(rate, language);

  return (
    <Button
      label={rateText}
      aria-label={t('player.speedValue', { rate: rateText })}
      variant="neutral"
      size="small"
      onPress={() => playback.setRate(getNextRate(rate))}
      style={styles.speedButton}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  lyrics: { flexGrow: 3, justifyContent: 'center' },
  speedButton: { minWidth: 64, minHeight: CONTROL_HEIGHT, paddingHorizontal: spacing.sm },
  continueButton: { flex: 1, paddingHorizontal: spacing.sm },
});
