import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { LoadingState } from '@/components/ui/states';
import { radii } from '@/constants/layout';

const ROW_COUNT = 6;

export function VocabSkeleton(): ReactElement {
  return (
    <LoadingState>
      <YStack gap="$md">
        <Skeleton height={44} borderRadius={radii.md} />
        <Skeleton height={84} borderRadius={radii.lg} />
        <CardGroup>
          {Array.from({ length: ROW_COUNT }, (_value, index) => (
            <XStack key={index} alignItems="center" gap="$lg" padding={14}>
              <Skeleton width={52} height={28} />
              <YStack flex={1} gap="$sm">
                <Skeleton width="70%" height={13} />
                <Skeleton width="35%" height={11} />
              </YStack>
            </XStack>
          ))}
        </CardGroup>
      </YStack>
    </LoadingState>
  );
}
