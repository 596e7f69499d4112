import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { YStack } from '@tamagui/stacks';
import { useIsFocused, useScrollToTop } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';

import { SearchField } from '@/components/ui/search-field';
import { EmptyState } from '@/components/ui/states';
import { spacing } from '@/constants/layout';
import { DueCard } from '@/features/review/due-card';
import type { VocabEntry } from '@/features/sync/engine/sync-types';
import { useSyncStore } from '@/features/sync/sync-store';
import { selectVocabIndex } from '@/features/sync/vocab-index';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useTranslation } from '@/hooks/use-translation';
import { limits } from '@/lib/api/limits.generated';

import { FilterChips } from './filter-chips';
import { EMPTY_FILTER, findEntries, type VocabFilter } from './vocab-filter';
import { VocabLimitBanner } from './vocab-limit-banner';
import { VocabRow } from './vocab-row';

const SEARCH_DEBOUNCE_MS = 150;
/** FlashList computes a layout for every item of its data, so the data grows with the scroll position. */
const PAGE_SIZE = 100;

/** Keeps its last value while another screen is in front, so that a grade does not filter the list again. */
function useNewestEntries(): readonly VocabEntry[] {
  const isFocused = useIsFocused();
  const { newestEntries } = useSyncStore(selectVocabIndex);
  const [shownEntries, setShownEntries] = useState(newestEntries);
  if (isFocused && shownEntries !== newestEntries) setShownEntries(newestEntries);
  return shownEntries;
}

export function VocabList({ onEntryPress }: { onEntryPress: (entry: VocabEntry) => void }): ReactElement {
  const { t, language } = useTranslation();
  const paddingBottom = useBottomInset();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDebouncedValue(filter.query, SEARCH_DEBOUNCE_MS);
  const { origin, hskLevel } = filter;
  const entries = findEntries(useNewestEntries(), { query, origin, hskLevel }, { language, limit });

  const listRef = useRef<FlashListRef<VocabEntry>>(null);
  useScrollToTop(listRef);

  function updateFilter(changes: Partial<VocabFilter>): void {
    setFilter((currentFilter) => ({ ...currentFilter, ...changes }));
    setLimit(PAGE_SIZE);
  }

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.wordId}
      renderItem={({ item, index }) => (
        <VocabRow
          entry={item}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          onPress={onEntryPress}
        />
      )}
      ListHeaderComponent={
        <YStack gap="$sm" paddingBottom="$sm">
          <SearchField
            label={t('vocabulary.searchLabel')}
            placeholder={t('vocabulary.searchPlaceholder')}
            maxLength={limits.searchQueryLength}
            value={filter.query}
            onChangeText={(text) => updateFilter({ query: text })}
          />
          {/* Hidden during a search, to leave room for the results above the keyboard. */}
          {filter.query === '' && (
            <YStack gap="$sm" paddingTop="$xs">
              <DueCard />
              <VocabLimitBanner />
            </YStack>
          )}
          <FilterChips filter={filter} onChange={updateFilter} />
        </YStack>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('vocabulary.noMatch.title')}
          message={t('vocabulary.noMatch.message')}
          action={{ label: t('vocabulary.noMatch.action'), onPress: () => updateFilter(EMPTY_FILTER) }}
        />
      }
      onEndReached={() => setLimit(entries.length + PAGE_SIZE)}
      onEndReachedThreshold={3}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}
