import type { ReactElement } from 'react';

import { CoverImage } from '@/components/ui/cover-image';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { playSong } from '@/features/playback/song-actions';
import { useSongNames } from '@/features/settings/use-song-names';
import { useTranslation } from '@/hooks/use-translation';
import type { Song } from '@/lib/api/types';

export function PublishedSongRow({ song, caption }: { song: Song; caption: string }): ReactElement {
  const { t } = useTranslation();
  const { titleHanzi, artist } = useSongNames(song);

  return (
    <Row
      leading={<CoverImage url={song.artworkUrl} size={44} />}
      title={titleHanzi}
      subtitle={`${artist}\n${caption}`}
      trailing={
        <IconButton
          icon="play"
          variant="primary"
          label={t('requests.play', { title: titleHanzi })}
          onPress={() => playSong(song)}
        />
      }
    />
  );
}
