import { FlashList } from '@shopify/flash-list';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SectionLabel, Separator } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/layout';
import { useIsWordKnown } from '@/features/dictionary/known-words';
import { useTranslation } from '@/hooks/use-translation';
import { formatHskLevel } from '@/lib/format-hsk-level';

import { SongWordRow } from './song-word-row';
import { groupByLevel, type LevelGroup, type SongWord } from './song-words';

type WordListRow =
  | { type: 'heading'; key: string; group: LevelGroup }
  | { type: 'word'; key: string; songWord: SongWord; isKnown: boolean; isFirst: boolean; isLast: boolean };

interface SongWordListProps {
  songWords: readonly SongWord[];
  header: ReactElement;
  onWordPress: (songWord: SongWord) => void;
}

export function SongWordList({ songWords, header, onWordPress }: SongWordListProps): ReactElement {
  const isWordKnown = useIsWordKnown();
  const items = groupByLevel(songWords).flatMap((group): WordListRow[] => [
    { type: 'heading', key: `level-${group.hskLevel}`, group },
    ...group.songWords.map((songWord, index) => ({
      type: 'word' as const,
      key: songWord.word.id,
      songWord,
      isKnown: isWordKnown(songWord.token),
      isFirst: index === 0,
      isLast: index === group.songWords.length - 1,
    })),
  ]);

  function renderItem({ item }: { item: WordListRow }): ReactElement {
    if (item.type === 'heading') return <LevelHeading group={item.group} />;
    return (
      <YStack backgroundColor="$surface" style={[item.isFirst && styles.first, item.isLast && styles.last]}>
        {!item.isFirst && <Separator />}
        <SongWordRow songWord={item.songWord} isKnown={item.isKnown} onPress={onWordPress} />
      </YStack>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      // The header's height changes with the level, and the default would scroll it out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

function LevelHeading({ group: { hskLevel, songWords } }: { group: LevelGroup }): ReactElement {
  const { t } = useTranslation();

  return (
    <XStack
      alignItems="center"
      justifyContent="space-between"
      paddingTop="$xl"
      paddingBottom="$sm"
      paddingRight="$xs"
    >
      <SectionLabel>{formatHskLevel(hskLevel, t)}</SectionLabel>
      <Text variant="caption" color="textMuted">
        {t('songWords.wordCount', { count: songWords.length })}
      </Text>
    </XStack>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  first: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  last: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
});
