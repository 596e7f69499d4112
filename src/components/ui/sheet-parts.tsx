import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/layout';
import { useActiveColorScheme, useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useActiveColorScheme() === 'dark' ? 0.5 : 0.3;

  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={opacity}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.sheet, borderColor: colors.separator }]}
    />
  );
}

export function SheetHandle(): ReactElement {
  return (
    <YStack alignItems="center" paddingTop="$sm" paddingBottom="$md">
      <YStack width={36} height={5} borderRadius="$pill" backgroundColor="$separator" />
    </YStack>
  );
}

const styles = StyleSheet.create({
  // In the dark theme, only the border separates the sheet from the backdrop.
  background: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    pointerEvents: 'none',
  },
});
