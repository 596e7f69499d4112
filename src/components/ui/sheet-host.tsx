import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const OpenSheetCountContext = createContext<((update: (count: number) => number) => void) | null>(null);

/** Draws a screen's sheets above it, and hides the screen from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isCovered = openSheetCount > 0;

  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          collapsable={false}
          style={styles.screen}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}

/** Counts the calling component as an open sheet for as long as it is mounted. */
export function useOpenSheetRegistration(): void {
  const setOpenSheetCount = use(OpenSheetCountContext);

  useEffect(() => {
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
