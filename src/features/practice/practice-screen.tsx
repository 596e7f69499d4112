import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { playback } from '@/features/playback/playback';
import { getAmbientColor } from '@/features/player/ambient-color';
import { type SongContent, SongContentLoader } from '@/features/song-words/song-content-loader';
import { useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/lib/navigate-back';

import { PracticeIntro } from './practice-intro';
import { QuestionView } from './question-view';
import { generateQuestions } from './questions';
import { ResultView } from './result-view';
import { advanceRound, getPlaybackRange, recordChoice, type Round } from './round';
import { usePracticePlayback } from './use-practice-playback';
import { useWordStatus } from './use-word-status';

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <SongContentLoader
      title={t('practice.title')}
      renderScreen={(content) => <Practice key={content.song.id} content={content} />}
    />
  );
}

function Practice({ content }: { content: SongContent }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const getWordStatus = useWordStatus();
  const [round, setRound] = useState<Round | null>(null);
  const { song } = content;
  const question = round?.questions[round.questionIndex];
  usePracticePlayback(song);

  function showQuestion(nextRound: Round): void {
    const { questions, questionIndex } = nextRound;
    const nextQuestion = questions[questionIndex];
    if (nextQuestion) playback.playRange(getPlaybackRange(nextQuestion, questions[questionIndex - 1]));
    else playback.pause();
    setRound(nextRound);
  }

  function startRound(): void {
    const questions = generateQuestions(content, getWordStatus, Date.now());
    showQuestion({ questions, choices: [], questionIndex: 0 });
  }

  function renderBody(): ReactElement {
    if (!round) return <PracticeIntro song={song} onStart={startRound} />;
    if (round.questions.length === 0) {
      return (
        <ScreenScrollView>
          <EmptyState
            icon="headset-outline"
            title={t('practice.empty.title')}
            message={t('practice.empty.message')}
            action={{ label: t('common.back'), onPress: navigateBack }}
          />
        </ScreenScrollView>
      );
    }
    if (!question) return <ResultView song={song} round={round} onRestart={startRound} />;
    return (
      <QuestionView
        round={round}
        question={question}
        onChoose={(choice) => setRound(recordChoice(round, choice))}
        onContinue={() => showQuestion(advanceRound(round))}
      />
    );
  }

  return (
    <Screen
      backdrop={
        <LinearGradient
          colors={[getAmbientColor(song.ambientColor, colors), colors.background]}
          locations={[0, 0.6]}
          style={StyleSheet.absoluteFill}
        />
      }
    >
      <ScreenHeader
        variant="close"
        title={t('practice.title')}
        trailing={
          round &&
          question && (
            <Text aria-hidden variant="label" color="textMuted" maxFontSizeMultiplier={1.3}>
              {`${round.questionIndex + 1} / ${round.questions.length}`}
            </Text>
          )
        }
      />
      {renderBody()}
    </Screen>
  );
}
