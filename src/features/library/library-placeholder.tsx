import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState, ErrorState } from '@/components/ui/states';
import { useTranslation } from '@/hooks/use-translation';

import { SongGridSkeleton } from './song-grid-skeleton';
import type { SongList } from './use-song-list';

interface LibraryPlaceholderProps {
  songList: SongList;
  isFiltered: boolean;
  onClearFilter: () => void;
  onRequestPress: () => void;
}

/** What the grid shows when it has no songs. */
export function LibraryPlaceholder({
  songList,
  isFiltered,
  onClearFilter,
  onRequestPress,
}: LibraryPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const { songs, error, isOffline, reload } = songList;

  if (songs === null) {
    return error ? <ErrorState error={error} onRetry={reload} /> : <SongGridSkeleton rowCount={3} />;
  }

  if (!isFiltered) {
    return (
      <EmptyState
        icon="musical-notes-outline"
        title={t('library.empty.title')}
        message={t('library.empty.message')}
        action={{ label: t('requests.libraryButton'), onPress: onRequestPress }}
      />
    );
  }

  return (
    <EmptyState
      icon="search"
      title={t('library.noMatch.title')}
      message={t(isOffline ? 'library.noMatch.offlineMessage' : 'library.noMatch.message')}
      action={{ label: t('requests.libraryButton'), onPress: onRequestPress }}
    >
      <Button label={t('library.noMatch.clear')} variant="link" size="small" onPress={onClearFilter} />
    </EmptyState>
  );
}
