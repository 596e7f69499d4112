import { type ReactElement, useState } from 'react';

import { Chip, ChipRow } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/search-field';
import { EmptyState } from '@/components/ui/states';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useTranslation } from '@/hooks/use-translation';
import { callApi } from '@/lib/api/client';
import { limits } from '@/lib/api/limits.generated';

import { DraftCard } from './draft-card';
import { useEditorList } from './editor-queries';
import { PagedList } from './paged-list';

const SEARCH_DELAY_MS = 250;
const FILTERS = ['all', 'draft', 'published'] as const;

export function SongList(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const status = filter === 'all' ? undefined : filter;
  const listQuery = useEditorList(['songs', filter, query], (cursor) =>
    callApi((api) => api.GET('/editor/songs', { params: { query: { query, status, cursor } } })),
  );

  return (
    <PagedList
      query={listQuery}
      renderItem={(draft) => <DraftCard draft={draft} />}
      header={
        <>
          <SearchField
            label={t('editor.songs.search')}
            placeholder={t('editor.songs.searchPlaceholder')}
            maxLength={limits.searchQueryLength}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipRow>
            {FILTERS.map((value) => (
              <Chip
                key={value}
                label={t(`editor.songs.filters.${value}`)}
                isSelected={value === filter}
                onPress={() => setFilter(value)}
              />
            ))}
          </ChipRow>
        </>
      }
      emptyState={
        <EmptyState
          icon="musical-notes-outline"
          title={t(query === '' ? 'editor.songs.emptyTitle' : 'editor.songs.noMatchTitle')}
          message={t('editor.songs.emptyMessage')}
        />
      }
    />
  );
}
