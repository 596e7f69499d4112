import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';

const DELETE_THRESHOLD = 96;

interface SwipeToDeleteProps {
  /** A recycled row gets another item's id, and must then be closed. */
  itemId: string;
  /** Resolves to false when the item stays. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

/** Deletes on a swipe to the left. The row must offer the same action to screen readers. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  async function deleteItem(): Promise<void> {
    if (!(await onDelete())) swipeableRef.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      onSwipeableWillOpen={() => void deleteItem()}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: colors.accentFill }]}>
          <Icon name="trash" size={18} color="onFill" />
          <Text variant="label" color="onFill">
            {t('common.delete')}
          </Text>
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
