import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { spacing } from '@/constants/layout';
import { useIsShortWindow } from '@/hooks/use-is-short-window';

interface SummaryLayoutProps {
  summary: ReactNode;
  details: ReactNode;
  /** The footer's buttons. */
  children: ReactNode;
}

/** The screen before and after a round: one column, or side by side in a short window. */
export function SummaryLayout({ summary, details, children }: SummaryLayoutProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const rowStyle = isShortWindow && styles.row;
  const paneStyle = isShortWindow && styles.pane;

  return (
    <>
      <ScreenScrollView tabIndex={0} contentContainerStyle={[styles.content, rowStyle]}>
        <View style={[styles.summary, paneStyle]}>{summary}</View>
        {details && <View style={paneStyle}>{details}</View>}
      </ScreenScrollView>
      <ScreenFooter>
        <View style={[styles.buttons, rowStyle]}>
          {Children.map(children, (button) => button && <View style={paneStyle}>{button}</View>)}
        </View>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  summary: { alignItems: 'center', gap: spacing.sm },
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  pane: { flex: 1 },
});
