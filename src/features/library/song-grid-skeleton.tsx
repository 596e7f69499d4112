import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Skeleton } from '@/components/ui/skeleton';
import { LoadingState } from '@/components/ui/states';
import { radii } from '@/constants/layout';

import { CARD_MARGIN, useColumnCount } from './cover-grid';

export function SongGridSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  const columnCount = useColumnCount();

  return (
    <LoadingState>
      <XStack flexWrap="wrap">
        {Array.from({ length: columnCount * rowCount }, (_, index) => (
          <YStack
            key={index}
            width={`${100 / columnCount}%`}
            gap="$sm"
            paddingHorizontal={CARD_MARGIN}
            paddingBottom="$xl"
          >
            <Skeleton width="100%" aspectRatio={1} borderRadius={radii.lg} />
            <Skeleton width="60%" height={16} />
            <Skeleton width="85%" height={12} />
          </YStack>
        ))}
      </XStack>
    </LoadingState>
  );
}
