import { Redirect } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { runSignedIn } from '@/features/account/run-signed-in';
import { AdBanner } from '@/features/ads/ad-banner';
import { useSongWords } from '@/features/dictionary/word-queries';
import type { WordSelection } from '@/features/dictionary/word-selection';
import { WordSheet } from '@/features/dictionary/word-sheet';
import { selectPublishedSongId, startSongSession, useSongStore } from '@/features/playback/song-store';
import { useKeepAwakeWhilePlaying } from '@/features/playback/use-keep-awake-while-playing';
import { useOpenSongLines } from '@/features/playback/use-open-song-lines';
import { AddToPlaylistSheet } from '@/features/playlists/add-to-playlist-sheet';
import { useColors } from '@/hooks/use-colors';
import type { Song } from '@/lib/api/types';

import { getAmbientColor } from './ambient-color';
import { AudioNotice } from './audio-notice';
import { ControlPanel } from './control-panel';
import { LyricPane } from './lyric-pane';
import type { WordPosition } from './lyric-list-item';
import { PlayerHeader } from './player-header';
import { PlayerLayout } from './player-layout';
import { PlayerOptionsSheet } from './player-options-sheet';
import { SongUnavailable } from './song-unavailable';

export function PlayerScreen(): ReactElement {
  const song = useSongStore((state) => state.song);
  const { isUnpublished } = useOpenSongLines();

  useEffect(startSongSession, []);
  useKeepAwakeWhilePlaying();

  if (!song) return <Redirect href="/" />;
  if (isUnpublished) return <SongUnavailable />;
  return <SongPlayer song={song} />;
}

function SongPlayer({ song }: { song: Song }): ReactElement {
  const ambientColor = getAmbientColor(song.ambientColor, useColors());
  const { lines } = useOpenSongLines();
  const publishedSongId = useSongStore(selectPublishedSongId);
  const [openWord, setOpenWord] = useState<{ position: WordPosition; selection: WordSelection } | null>(null);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const [songToAdd, setSongToAdd] = useState<Song | null>(null);

  // Loaded ahead, so that the Word Sheet opens without a request, offline too.
  useSongWords(publishedSongId);

  function openWordSheet(position: WordPosition): void {
    const line = lines?.[position.lineIndex];
    const token = line?.tokens[position.tokenIndex];
    if (!line || !token) return;
    const { songSessionId } = useSongStore.getState();
    const selection = publishedSongId === null ? { token } : { token, source: { song, line }, songSessionId };
    setOpenWord({ position, selection });
  }

  // The sheet stays open when the queue moves on, but its word is not in the new lyrics.
  const isWordInSong = (openWord?.selection.source?.song ?? song).id === song.id;

  return (
    <>
      <PlayerLayout
        ambientColor={ambientColor}
        header={<PlayerHeader song={song} onOptionsPress={() => setAreOptionsOpen(true)} />}
        lyrics={
          <LyricPane
            key={song.id}
            ambientColor={ambientColor}
            credit={song.credit}
            selectedWord={openWord && isWordInSong ? openWord.position : null}
            isSheetOpen={openWord !== null || areOptionsOpen || songToAdd !== null}
            onWordPress={openWordSheet}
          />
        }
        controls={
          <>
            <AudioNotice />
            <ControlPanel song={song} onPlaylistPress={() => void runSignedIn(() => setSongToAdd(song))} />
            <AdBanner />
          </>
        }
      />
      <WordSheet selection={openWord?.selection ?? null} onClose={() => setOpenWord(null)} />
      {songToAdd && <AddToPlaylistSheet song={songToAdd} onClose={() => setSongToAdd(null)} />}
      <PlayerOptionsSheet isOpen={areOptionsOpen} onClose={() => setAreOptionsOpen(false)} />
    </>
  );
}
