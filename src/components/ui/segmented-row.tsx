import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { SegmentedControl, type SegmentedControlProps } from './segmented-control';
import { Text } from './text';

/** A CardGroup row with a visible label above its segments. */
export function SegmentedRow<Value extends string | number | null>(
  props: SegmentedControlProps<Value>,
): ReactElement {
  return (
    <YStack gap="$sm" paddingHorizontal="$lg" paddingTop="$md" paddingBottom={14}>
      <Text weight="semibold">{props.label}</Text>
      <SegmentedControl {...props} />
    </YStack>
  );
}
