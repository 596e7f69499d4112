import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { startSong } from '@/features/playback/song-actions';
import { useSong } from '@/features/playback/song-queries';
import { useTranslation } from '@/hooks/use-translation';
import { isMissingResource } from '@/lib/api/api-error';

import { SongUnavailable } from './song-unavailable';

/** The target of tonelark://song/<id>: loads the song and gives way to the player. */
export function SongLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: song, error, refetch } = useSong(id);

  useEffect(() => {
    if (!song) return;
    startSong(song);
    router.dismissTo('/player');
  }, [song]);

  if (isMissingResource(error)) return <SongUnavailable />;

  return (
    <Screen>
      <ScreenHeader title={t('player.song')} />
      {error ? (
        <ScreenScrollView>
          <ErrorState error={error} onRetry={() => void refetch()} />
        </ScreenScrollView>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
