import { YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';
import { LearnerText } from '@/features/dictionary/learner-text';
import { getLineTranslation } from '@/features/dictionary/localized-content';
import { useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';
import type { LyricLine } from '@/lib/api/types';

/** A longer line scrolls inside its pinned card, so that it leaves room for the content below. */
const MAX_PINNED_HEIGHT_RATIO = 0.28;
/** One row of hanzi with its pinyin. */
const MIN_PINNED_HEIGHT = 68;
const COMPACT_HEIGHT_THRESHOLD = 700;

interface LineCardProps {
  line: LyricLine;
  onTokenPress: (tokenIndex: number) => void;
}

function useHeightAboveKeyboard(): number {
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return useWindowDimensions().height - keyboardHeight;
}

function LineText({ line, onTokenPress }: LineCardProps): ReactElement {
  const { language } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isCompact = useHeightAboveKeyboard() / fontScale < COMPACT_HEIGHT_THRESHOLD;

  return (
    <YStack paddingHorizontal="$md" paddingVertical="$md">
      <LearnerText
        tokens={line.tokens}
        size={isCompact ? 'example' : 'medium'}
        align="center"
        onTokenPress={onTokenPress}
      />
      <Text variant="label" weight="regular" color="textMuted" align="center">
        {getLineTranslation(line, language)}
      </Text>
    </YStack>
  );
}

export function LineCard(props: LineCardProps): ReactElement {
  return (
    <Card padding={0}>
      <LineText {...props} />
    </Card>
  );
}

/** A LineCard that stays above scrolling content, unless the keyboard leaves no room for it, as in landscape. */
export function PinnedLineCard(props: LineCardProps): ReactElement | null {
  const { surface } = useColors();
  const maxHeight = useHeightAboveKeyboard() * MAX_PINNED_HEIGHT_RATIO;
  if (maxHeight < MIN_PINNED_HEIGHT) return null;

  return (
    <Card padding={0} marginHorizontal="$lg" marginTop="$xs" marginBottom="$md" overflow="hidden">
      <ScrollView persistentScrollbar keyboardShouldPersistTaps="handled" style={{ maxHeight }}>
        <LineText {...props} />
      </ScrollView>
      <LinearGradient colors={[`${surface}00`, surface]} style={styles.fade} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // As tall as the card's padding, so it shows only over a line that scrolls.
  fade: { position: 'absolute', right: 0, bottom: 0, left: 0, height: spacing.md, pointerEvents: 'none' },
});
