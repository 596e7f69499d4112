import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';

import { getScore, type Round } from './round';

/** One segment for each question. A missed one is hollow, so that colour is not the only signal. */
export function RoundProgress({ round }: { round: Round }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { questions, questionIndex } = round;
  const { results } = getScore(round);

  function getSegmentColor(index: number): ColorName {
    if (results[index]) return 'successText';
    return index === questionIndex ? 'textMuted' : 'surfaceRaised';
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('practice.progress', { number: questionIndex + 1, total: questions.length })}
      aria-valuemin={0}
      aria-valuemax={questions.length}
      aria-valuenow={results.length}
      style={styles.track}
    >
      {questions.map(({ word }, index) => (
        <View
          key={word.id}
          style={[
            styles.segment,
            results[index] === false
              ? { borderWidth: 2, borderColor: colors.accentText }
              : { backgroundColor: colors[getSegmentColor(index)] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  segment: { flex: 1, height: 7, borderRadius: radii.pill },
});
