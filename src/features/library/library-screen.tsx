import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { spacing } from '@/constants/layout';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useTranslation } from '@/hooks/use-translation';
import type { Song } from '@/lib/api/types';

import { CARD_MARGIN, useColumnCount } from './cover-grid';
import { LibraryFooter } from './library-footer';
import { LibraryHeader } from './library-header';
import { LibraryPlaceholder } from './library-placeholder';
import { SongCard } from './song-card';
import { isFilterActive, type SongFilter } from './song-filter';
import { useSongList } from './use-song-list';

const SEARCH_DEBOUNCE_MS = 250;

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const columnCount = useColumnCount();

  const [filter, setFilter] = useState<SongFilter>({ query: '', genre: null, sort: 'newest' });
  const appliedFilter = { ...filter, query: useDebouncedValue(filter.query.trim(), SEARCH_DEBOUNCE_MS) };
  const songList = useSongList(appliedFilter);
  const refreshProps = usePullToRefresh(songList.reload);

  const listRef = useRef<FlashListRef<Song>>(null);
  useScrollToTop(listRef);

  function updateFilter(changes: Partial<SongFilter>): void {
    setFilter((currentFilter) => ({ ...currentFilter, ...changes }));
  }

  function openRequestForm(): void {
    router.navigate({ pathname: '/request', params: { title: filter.query.trim() } });
  }

  return (
    <Screen>
      <ScreenHeader variant="large" title={t('common.tabs.library')} />
      <FlashList
        ref={listRef}
        data={songList.songs}
        numColumns={columnCount}
        keyExtractor={(song) => song.id}
        renderItem={({ item }) => <SongCard song={item} />}
        ListHeaderComponent={
          <LibraryHeader
            filter={filter}
            onFilterChange={updateFilter}
            songList={songList}
            onRequestPress={openRequestForm}
          />
        }
        ListEmptyComponent={
          <LibraryPlaceholder
            songList={songList}
            isFiltered={isFilterActive(appliedFilter)}
            onRequestPress={openRequestForm}
            onClearFilter={() => updateFilter({ query: '', genre: null })}
          />
        }
        ListFooterComponent={<LibraryFooter songList={songList} />}
        onEndReached={songList.loadNextPage}
        onEndReachedThreshold={1}
        {...refreshProps}
        // The default would keep a song in view, and so scroll the header away, when results are reordered.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.lg - CARD_MARGIN, paddingBottom }}
      />
    </Screen>
  );
}
