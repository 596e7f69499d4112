import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { SegmentedControl, type SegmentedControlProps } from './segmented-control';
import { Text } from './text';

/** A CardGroup row with a visible label above its segments. */
export function SegmentedRow<Value extends string | number | null>({
  hint,
  ...controlProps
}: SegmentedControlProps<Value> & { hint?: string }): ReactElement {
  return (
    <YStack gap="$sm" paddingHorizontal="$lg" paddingTop="$md" paddingBottom={14}>
      <Text weight="semibold">{controlProps.label}</Text>
      <SegmentedControl {...controlProps} />
      {hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </YStack>
  );
}
