import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';

import { ScreenFooter } from '@/components/ui/screen';
import { spacing } from '@/constants/layout';

/** Fits the feedback, so that the options do not move when it appears. */
const STATUS_MIN_HEIGHT = 88;
const OPTIONS_HEIGHT_RATIO = 0.25;

interface QuestionLayoutProps {
  isAnswered: boolean;
  lyrics: ReactNode;
  options: ReactNode;
  status: ReactNode;
  controls: ReactNode;
}

/** One column in portrait; in landscape, the lyrics and status beside the options and controls. */
export function QuestionLayout({
  isAnswered,
  lyrics,
  options,
  status,
  controls,
}: QuestionLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const paneStyle = isLandscape && styles.pane;
  const scrollViewRef = useRef<ScrollView>(null);

  // On a small screen, the revealed translation would push the marked options out of view.
  function scrollToOptions(): void {
    if (isAnswered) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={scrollToOptions}
        tabIndex={0}
        contentContainerStyle={[styles.content, isLandscape && styles.row]}
      >
        <Animated.View entering={FadeInRight} style={[styles.lyrics, paneStyle]}>
          {lyrics}
        </Animated.View>
        <XStack
          flexWrap="wrap"
          alignContent="stretch"
          gap="$sm"
          minHeight={height * OPTIONS_HEIGHT_RATIO}
          style={paneStyle}
        >
          {options}
        </XStack>
      </ScrollView>
      <ScreenFooter>
        <YStack gap="$sm" style={isLandscape && styles.row}>
          <YStack justifyContent="center" gap="$sm" minHeight={STATUS_MIN_HEIGHT} style={paneStyle}>
            {status}
          </YStack>
          <XStack alignItems="center" gap="$sm" style={paneStyle}>
            {controls}
          </XStack>
        </YStack>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  pane: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  lyrics: { flexGrow: 1, justifyContent: 'center' },
});
