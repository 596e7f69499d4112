import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';
import { LearnerText } from '@/features/dictionary/learner-text';
import { getWordMeanings } from '@/features/dictionary/localized-content';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useIsWordSaved } from '@/features/sync/sync-store';
import { useTranslation } from '@/hooks/use-translation';

import type { SongWord } from './song-words';

interface SongWordRowProps {
  songWord: SongWord;
  isKnown?: boolean;
  onPress: (songWord: SongWord) => void;
}

export function SongWordRow({ songWord, isKnown = false, onPress }: SongWordRowProps): ReactElement {
  const { t, language } = useTranslation();
  const script = useSettingsStore((settings) => settings.script);
  const { word, token } = songWord;
  const isSaved = useIsWordSaved(word.id);
  // The dictionary's reading, without the line's tone changes.
  const headword = { ...token, pinyin: word.pinyin, tones: word.tones };
  const meanings = getWordMeanings(word, language);
  const labelParts = [
    token[script],
    word.pinyin,
    meanings[0],
    isKnown && t('songWords.known'),
    isSaved && t('dictionary.saved'),
  ];

  return (
    <ScalePressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      pressedScale={0.99}
      onPress={() => onPress(songWord)}
      style={styles.row}
      testID="song-word"
    >
      <YStack aria-hidden minWidth={76} maxWidth="50%">
        <LearnerText tokens={[headword]} size="small" align="left" />
      </YStack>
      <Text numberOfLines={2} style={styles.meaning}>
        {meanings.join('; ')}
      </Text>
      {isSaved && <Icon name="bookmark" color="accentText" />}
      {isKnown && <Icon name="checkmark-circle" size={22} color="successText" />}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  meaning: { flex: 1 },
});
