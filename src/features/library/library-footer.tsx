import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { ErrorBanner } from '@/components/ui/banner';

import { CARD_MARGIN } from './cover-grid';
import { SongGridSkeleton } from './song-grid-skeleton';
import type { SongList } from './use-song-list';

/** The state of the next page, at the end of the grid. */
export function LibraryFooter({ songList }: { songList: SongList }): ReactElement | null {
  const { isLoadingNextPage, nextPageError, loadNextPage } = songList;
  if (isLoadingNextPage) return <SongGridSkeleton rowCount={1} />;
  if (!nextPageError) return null;

  return (
    <YStack paddingHorizontal={CARD_MARGIN}>
      <ErrorBanner error={nextPageError} onRetry={loadNextPage} />
    </YStack>
  );
}
