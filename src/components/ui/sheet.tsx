import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';

import { useOpenSheetRegistration } from './sheet-host';
import { SheetBackdrop, SheetBackground, SheetHandle } from './sheet-parts';
import { Text } from './text';

const MAX_SHEET_WIDTH = 560;

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet; the owner must then set `isOpen` to false. */
  onClose: () => void;
  title: string;
  /** Keeps `title` for screen readers only. */
  isTitleHidden?: boolean;
  /** A control beside the title. */
  trailing?: ReactNode;
  /** The share of the window's height beyond which the content scrolls. */
  maxHeightRatio?: number;
  /** Rendered in a portal: contexts provided inside the screen, such as a FormProvider, do not reach it. */
  children: ReactNode;
}

/** A bottom sheet sized to its content. It draws above the screen that renders it, modal or not. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

// Each opening mounts a new modal, so it cannot race with the previous one's closing animation.
// The library animates an unmounted modal out with its last content.
function PresentedSheet({
  onClose,
  title,
  isTitleHidden = false,
  trailing,
  maxHeightRatio = 0.9,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const insets = useSafeAreaInsets();
  // The library misplaces an open sheet when `topInset` changes, as it does on a rotation.
  const [initialTopInset] = useState(insets.top);
  const { width, height } = useWindowDimensions();
  useOpenSheetRegistration();

  useLayoutEffect(() => {
    isMountedRef.current = true;
    // A sheet rises only for its own inputs, so the screen's keyboard would cover it.
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        modalRef.current?.dismiss();
        return true;
      });
      return () => subscription.remove();
    }, []),
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default the sheet is a single accessibility element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      enableBlurKeyboardOnGesture
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      maxDynamicContentSize={Math.min(
        height * maxHeightRatio,
        height - Math.max(insets.top, initialTopInset),
      )}
      onDismiss={() => {
        if (isMountedRef.current) onClose();
      }}
      stackBehavior="push"
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      topInset={initialTopInset}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {!isTitleHidden && (
            <View style={styles.header}>
              <Text role="heading" variant="section" style={styles.title}>
                {title}
              </Text>
              {trailing}
            </View>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.xs },
  title: { flex: 1 },
});
