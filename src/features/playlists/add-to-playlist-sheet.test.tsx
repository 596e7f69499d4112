import { act, fireEvent, screen } from '@testing-library/react-native';

import { useSyncStore } from '@/features/sync/sync-store';
import { limits } from '@/lib/api/limits.generated';
import { renderScreen } from '@test/render-screen';
import { createSong } from '@test/song-fixtures';
import { createPlaylistRecord, signInWithRecords } from '@test/sync-fixture';

import { AddToPlaylistSheet } from './add-to-playlist-sheet';

const song = createSong();

async function togglePlaylist(songIds: string[]) {
  await signInWithRecords({ songs: [], playlists: [createPlaylistRecord({ songIds })] });
  renderScreen(<AddToPlaylistSheet song={song} onClose={jest.fn()} />);
  await act(async () => fireEvent.press(screen.getByRole('checkbox')));
}

function listPlaylists() {
  return [...useSyncStore.getState().playlistsById.values()];
}

it('adds the song to the end of a playlist', async () => {
  await togglePlaylist(['other']);

  expect(screen.getByRole('checkbox')).toBeChecked();
  expect(listPlaylists()).toMatchObject([{ songIds: ['other', song.id] }]);
});

it('removes the song from a playlist that has it', async () => {
  await togglePlaylist([song.id]);

  expect(listPlaylists()).toMatchObject([{ songIds: [] }]);
});

it('explains a full playlist', async () => {
  await togglePlaylist(Array.from({ length: limits.songsPerPlaylist }, (_, index) => `other-${index}`));

  expect(screen.getByText(/A playlist holds up to 1,000 songs/)).toBeOnTheScreen();
});

it('explains the limit on playlists in place of "New playlist"', async () => {
  const playlists = Array.from({ length: limits.playlists }, (_, index) =>
    createPlaylistRecord({ id: `playlist-${index}` }),
  );
  await signInWithRecords({ playlists });

  renderScreen(<AddToPlaylistSheet song={song} onClose={jest.fn()} />);

  expect(screen.getByText(/up to 200 playlists/)).toBeOnTheScreen();
  expect(screen.queryByText('New playlist')).toBeNull();
});

it('creates the first playlist with the song in it', async () => {
  await signInWithRecords();
  renderScreen(<AddToPlaylistSheet song={song} onClose={jest.fn()} />);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Ballads');
  await act(async () => fireEvent(screen.getByLabelText('Name'), 'submitEditing'));

  expect(await screen.findByText('Added to “Ballads”')).toBeOnTheScreen();
  expect(listPlaylists()).toMatchObject([{ name: 'Ballads', songIds: [song.id] }]);
});
