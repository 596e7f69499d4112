import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/layout';
import { playback } from '@/features/playback/playback';
import { usePlaybackStore } from '@/features/playback/playback-store';
import { formatRate, getNextRate } from '@/features/player/playback-rates';
import { useTranslation } from '@/hooks/use-translation';

const CONTROL_HEIGHT = 52;

interface QuestionControlsProps {
  isAnswered: boolean;
  isLastQuestion: boolean;
  onReplay: () => void;
  onContinue: () => void;
}

export function QuestionControls({
  isAnswered,
  isLastQuestion,
  onReplay,
  onContinue,
}: QuestionControlsProps): ReactElement {
  const { t, language } = useTranslation();
  const rate = usePlaybackStore((state) => state.rate);
  const rateText = formatRate(rate, language);

  return (
    <>
      <IconButton
        icon="refresh"
        label={t('practice.replay')}
        variant="tinted"
        size={CONTROL_HEIGHT}
        onPress={onReplay}
      />
      <Button
        label={rateText}
        aria-label={t('player.speedValue', { rate: rateText })}
        variant="neutral"
        size="small"
        onPress={() => playback.setRate(getNextRate(rate))}
        style={styles.speedButton}
      />
      <Button
        label={t(isLastQuestion ? 'practice.finish' : 'practice.next')}
        isDisabled={!isAnswered}
        onPress={onContinue}
        style={styles.continueButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  speedButton: { minWidth: 64, minHeight: CONTROL_HEIGHT, paddingHorizontal: spacing.sm },
  continueButton: { flex: 1, paddingHorizontal: spacing.sm },
});
