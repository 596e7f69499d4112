import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getWordMeanings } from '@/features/dictionary/localized-content';
import { playback } from '@/features/playback/playback';
import { AudioNotice } from '@/features/player/audio-notice';
import { useAudioFailure } from '@/features/player/use-audio-failure';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useTranslation } from '@/hooks/use-translation';
import type { TextToken } from '@/lib/api/types';

import { AnswerFeedback } from './answer-feedback';
import { ListeningStatus } from './listening-status';
import { OptionButton, type OptionStatus } from './option-button';
import { QuestionControls } from './question-controls';
import { QuestionLayout } from './question-layout';
import { QuestionLyrics } from './question-lyrics';
import type { Question } from './questions';
import { getScore, type Round } from './round';
import { RoundProgress } from './round-progress';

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

  function replayLine(): void {
    playback.playRange(line);
  }

  return (
    <>
      <RoundProgress round={round} />
      <QuestionLayout
        key={questionIndex}
        isAnswered={choice !== undefined}
        lyrics={
          <QuestionLyrics
            question={question}
            isAnswered={choice !== undefined}
            hiddenTexts={questions.slice(choices.length).map((openQuestion) => openQuestion.token.simplified)}
          />
        }
        options={options.map((option) => (
          <OptionButton
            key={option.wordId}
            option={option}
            status={getOptionStatus(option)}
            isDisabled={choice ? getOptionStatus(option) === null : hasAudioFailed}
            onPress={() => chooseOption(option)}
          />
        ))}
        status={
          <>
            <AudioNotice onRetry={replayLine} />
            {!choice && !hasAudioFailed && <ListeningStatus />}
            {choice && (
              <AnswerFeedback
                isCorrect={choice === token}
                explanation={explanation}
                streak={getScore(round).currentStreak}
              />
            )}
          </>
        }
        controls={
          <QuestionControls
            isAnswered={choice !== undefined}
            isLastQuestion={questionIndex === questions.length - 1}
            onReplay={replayLine}
            onContinue={onContinue}
          />
        }
      />
    </>
  );
}
