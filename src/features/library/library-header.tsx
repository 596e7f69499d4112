import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useTranslation } from '@/hooks/use-translation';
import { getErrorMessage } from '@/lib/api/api-error';
import { limits } from '@/lib/api/limits.generated';

import { CARD_MARGIN } from './cover-grid';
import { LevelControls } from './level-controls';
import { RecentSongs } from './recent-songs';
import { isFilterActive, type SongFilter } from './song-filter';
import type { SongList } from './use-song-list';

const GENRES = [null, 'ballad', 'chart', 'drama'] as const;

interface LibraryHeaderProps {
  filter: SongFilter;
  onFilterChange: (changes: Partial<SongFilter>) => void;
  songList: SongList;
  onRequestPress: () => void;
}

export function LibraryHeader({
  filter,
  onFilterChange,
  songList,
  onRequestPress,
}: LibraryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { songs, error, isOffline, reload } = songList;
  const isEmpty = songs === null ? error !== null : songs.length === 0;

  return (
    <YStack gap="$sm" paddingHorizontal={CARD_MARGIN} paddingBottom="$md">
      <SearchField
        label={t('library.searchLabel')}
        placeholder={t('library.searchPlaceholder')}
        maxLength={limits.searchQueryLength}
        value={filter.query}
        onChangeText={(query) => onFilterChange({ query })}
      />
      <ChipRow>
        {GENRES.map((genre) => (
          <Chip
            key={genre}
            label={genre === null ? t('library.allGenres') : t(`common.genres.${genre}`)}
            isSelected={genre === filter.genre}
            onPress={() => onFilterChange({ genre })}
          />
        ))}
      </ChipRow>
      {songs !== null && (isOffline || error !== null) && (
        <Banner
          icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
          message={isOffline ? t('library.offline') : getErrorMessage(error, t)}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      )}
      {!isFilterActive(filter) && <RecentSongs />}
      {!isEmpty && (
        <YStack>
          <XStack
            flexWrap="wrap"
            alignItems="center"
            alignContent="center"
            justifyContent="space-between"
            columnGap="$md"
            minHeight={MIN_TOUCH_SIZE}
          >
            <Text role="heading" variant="section">
              {t('library.songs')}
            </Text>
            <Button label={t('requests.libraryLink')} variant="link" size="small" onPress={onRequestPress} />
          </XStack>
          {filter.query === '' && (
            <LevelControls sort={filter.sort} onSortChange={(sort) => onFilterChange({ sort })} />
          )}
        </YStack>
      )}
    </YStack>
  );
}
