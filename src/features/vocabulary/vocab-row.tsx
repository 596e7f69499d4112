import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { textSizeStyles } from '@/components/ui/annotated-text';
import { Badge } from '@/components/ui/badge';
import { Separator } from '@/components/ui/card';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/layout';
import { LearnerText } from '@/features/dictionary/learner-text';
import { getWordMeanings } from '@/features/dictionary/localized-content';
import { createEntryToken } from '@/features/dictionary/word-selection';
import { useSettingsStore } from '@/features/settings/settings-store';
import type { VocabEntry } from '@/features/sync/engine/sync-types';
import { deleteWordWithUndo } from '@/features/sync/vocab-actions';
import { useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';
import { joinSyllables } from '@/lib/pinyin';

import { SwipeToDelete } from './swipe-to-delete';

/** A longer word, such as an idiom, goes above its details and keeps the spaces of its pinyin, so that it can wrap. */
const MAX_INLINE_SYLLABLE_COUNT = 3;
/** Fits two characters, so that the details of most rows line up. */
const MIN_HANZI_WIDTH = 60;

interface VocabRowProps {
  entry: VocabEntry;
  isFirst: boolean;
  isLast: boolean;
  onPress: (entry: VocabEntry) => void;
}

export function VocabRow({ entry, isFirst, isLast, onPress }: VocabRowProps): ReactElement {
  const { t, language } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const script = useSettingsStore((settings) => settings.script);
  const { wordId, word, sourceSong, origin } = entry;
  const token = createEntryToken(entry);
  const syllableCount = word.tones.length;
  const isStacked = Math.floor(syllableCount * fontScale) > MAX_INLINE_SYLLABLE_COUNT;
  const hanziScale = Math.min(fontScale, textSizeStyles.medium.maxFontScale);
  const pinyin = syllableCount > MAX_INLINE_SYLLABLE_COUNT ? word.pinyin : joinSyllables(word.pinyin);
  const [meaning] = getWordMeanings(word, language);
  const level = word.hskLevel === null ? null : t('common.hskLevel', { level: word.hskLevel });
  const source = [sourceSong?.titleScripts[script], origin === 'auto' && t('vocabulary.autoSaved')]
    .filter(Boolean)
    .join(' · ');

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Separator />}
      <SwipeToDelete itemId={wordId} onDelete={() => deleteWordWithUndo(wordId)}>
        <ScalePressable
          testID="vocab-row"
          aria-label={[token[script], pinyin, meaning, level, source].filter(Boolean).join(', ')}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => void deleteWordWithUndo(wordId)}
          pressedScale={1}
          onPress={() => onPress(entry)}
          style={[styles.row, isStacked && styles.stackedRow]}
        >
          <View
            aria-hidden
            testID="vocab-hanzi"
            style={isStacked ? styles.stackedHanzi : { minWidth: MIN_HANZI_WIDTH * hanziScale }}
          >
            <LearnerText tokens={[token]} size="medium" align="left" hasPinyin={() => false} />
          </View>
          <View style={styles.details}>
            <Text numberOfLines={3}>
              <Text weight="semibold">{pinyin}</Text>
              {`  ${meaning ?? ''}`}
            </Text>
            {source !== '' && (
              <Text variant="footnote" color="textMuted" numberOfLines={2}>
                {source}
              </Text>
            )}
          </View>
          {level !== null && <Badge variant="accent" label={level} />}
        </ScalePressable>
      </SwipeToDelete>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  last: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  stackedRow: { flexWrap: 'wrap', rowGap: 0 },
  stackedHanzi: { width: '100%' },
  details: { flex: 1 },
});
