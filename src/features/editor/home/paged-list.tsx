import { FlashList } from '@shopify/flash-list';
import { YStack } from '@tamagui/stacks';
import { type ReactElement } from 'react';

import { ErrorBanner } from '@/components/ui/banner';
import { Skeleton } from '@/components/ui/skeleton';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { radii, spacing } from '@/constants/layout';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

import type { ListQuery } from './editor-queries';

const SKELETON_KEYS = [0, 1, 2];

interface PagedListProps<Item> {
  query: ListQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
}: PagedListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset();
  const refreshProps = usePullToRefresh(query.refetch);
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];

  function renderPlaceholder(): ReactElement {
    if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    if (query.data) return emptyState;
    return (
      <LoadingState>
        <YStack gap="$md">
          {SKELETON_KEYS.map((key) => (
            <Skeleton key={key} height={104} borderRadius={radii.lg} />
          ))}
        </YStack>
      </LoadingState>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      // The key resets a recycled row's pending action and open sheet.
      renderItem={({ item }) => (
        <YStack key={item.id} paddingBottom="$md">
          {renderItem(item)}
        </YStack>
      )}
      ListHeaderComponent={
        <YStack gap="$sm" paddingBottom="$xs">
          {header}
          {query.error && items.length > 0 && (
            <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />
          )}
        </YStack>
      }
      ListEmptyComponent={renderPlaceholder()}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...refreshProps}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
    />
  );
}
