import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewProps } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '@/constants/layout';
import { useBottomInset } from '@/hooks/use-bottom-inset';

/** Room for a field's error message and the submit button between the caret and the keyboard. */
const KEYBOARD_CLEARANCE = 112;

interface ScreenProps {
  /** An absolutely positioned layer behind the column and the safe areas. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** A screen's background and centered column, inside the top and side safe areas. It adds no padding. */
export function Screen({ backdrop, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <YStack
      flex={1}
      alignItems="center"
      paddingTop={insets.top}
      paddingLeft={insets.left}
      paddingRight={insets.right}
      backgroundColor="$background"
    >
      {backdrop}
      <YStack position="relative" flex={1} width="100%" maxWidth={MAX_CONTENT_WIDTH}>
        {children}
      </YStack>
    </YStack>
  );
}

/** A screen's padded, scrolling body. It keeps the focused input above the keyboard, so forms use it too. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: KeyboardAwareScrollViewProps): ReactElement {
  const paddingBottom = useBottomInset();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

/** Pins a screen's main action below its scrolling body. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return (
    <YStack gap="$sm" paddingHorizontal="$lg" paddingTop="$md" paddingBottom={useBottomInset()}>
      {children}
    </YStack>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
