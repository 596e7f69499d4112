import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { InteractionManager } from 'react-native';

import { closeSong } from '@/features/playback/song-actions';
import { useSongStore } from '@/features/playback/song-store';
import { syncEngine, useSyncStore } from '@/features/sync/sync-store';
import { createErrorResponse, mockApiRoute } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { createSong } from '@test/song-fixtures';
import { createChangePage, createPlaylistRecord, signInWithRecords } from '@test/sync-fixture';

import { PlaylistScreen } from './playlist-screen';

// react-native-draggable-flatlist uses InteractionManager, whose first access logs a deprecation.
beforeAll(() => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  void InteractionManager;
  warnSpy.mockRestore();
});

// VirtualizedList updates from a timer, which then fires only inside act().
jest.useFakeTimers();

const songs = ['春', '夏', '秋'].map((titleHanzi, index) => createSong({ id: `song-${index}`, titleHanzi }));

async function renderPlaylist({ publishedSongs = songs, id = 'playlist-1' } = {}) {
  await signInWithRecords({
    songs,
    playlists: [createPlaylistRecord({ songIds: songs.map((song) => song.id) })],
  });
  mockApiRoute('GET /songs', () => ({ items: publishedSongs, nextCursor: null }));
  renderScreen(<PlaylistScreen />, { routeParams: { id } });
  await act(() => syncEngine.synchronize());
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    const button = await screen.findByRole('button', { name });
    await act(async () => fireEvent.press(button));
  }
}

function listShownTitles() {
  return screen.getAllByRole('button', { name: /^., / }).map((row) => row.props.accessibilityLabel[0]);
}

afterEach(() => act(closeSong));

it('plays from the tapped song through the playlist', async () => {
  await renderPlaylist();

  await pressButtons(/^夏, /);

  await waitFor(() => expect(useSongStore.getState()).toMatchObject({ song: songs[1], queue: songs }));
});

it('keeps an unpublished song in place as unavailable, and skips it in playback', async () => {
  await renderPlaylist({ publishedSongs: songs.slice(1) });

  await pressButtons('Play');

  expect(screen.getByRole('button', { name: '春, No longer available' })).toBeOnTheScreen();
  await waitFor(() => expect(useSongStore.getState().queue).toEqual(songs.slice(1)));
});

it('moves a song from its options', async () => {
  await renderPlaylist();

  await pressButtons('Options for 秋', 'Move up');

  expect(listShownTitles()).toEqual(['春', '秋', '夏']);
});

it('moves a song with a screen reader action', async () => {
  await renderPlaylist();
  const row = screen.getByRole('button', { name: /^春, / });

  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } }));

  expect(listShownTitles()).toEqual(['夏', '春', '秋']);
});

it('removes a song', async () => {
  await renderPlaylist();

  await pressButtons('Options for 夏', 'Remove from playlist');

  expect(listShownTitles()).toEqual(['春', '秋']);
});

it('puts a removed song back at its index on Undo', async () => {
  await renderPlaylist();

  await pressButtons('Options for 夏', 'Remove from playlist', 'Undo');

  expect(listShownTitles()).toEqual(['春', '夏', '秋']);
});

it('keeps a song playable on an offline Undo after its removal was synchronized', async () => {
  await renderPlaylist();
  await pressButtons('Options for 夏', 'Remove from playlist');
  const playlist = createPlaylistRecord({ songIds: ['song-0', 'song-2'] });
  mockApiRoute('PATCH /playlists/playlist-1', () => playlist);
  mockApiRoute('GET /sync/changes', () => createChangePage({ playlists: [playlist] }));
  await act(() => syncEngine.synchronize());
  mockApiRoute('PATCH /playlists/playlist-1', () => createErrorResponse(500, 'internal_error'));

  await pressButtons('Undo');

  expect(screen.getByRole('button', { name: /^夏, .*Tonelark Studio/ })).toBeOnTheScreen();
});

it('does not call a song unavailable when only its download failed', async () => {
  await signInWithRecords({ playlists: [createPlaylistRecord({ songIds: ['song-0'] })] });

  renderScreen(<PlaylistScreen />, { routeParams: { id: 'playlist-1' } });
  await act(() => syncEngine.synchronize());

  expect(screen.getByRole('button', { name: 'Song, Not loaded yet' })).toBeOnTheScreen();
});

it('renames the playlist', async () => {
  await renderPlaylist();
  await pressButtons('Playlist options', 'Rename playlist');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Seasons');
  await pressButtons('Save');

  expect(await screen.findByRole('heading', { name: 'Seasons' })).toBeOnTheScreen();
});

it('deletes the playlist after confirmation', async () => {
  await renderPlaylist();

  await pressButtons('Playlist options', 'Delete playlist', 'Delete');

  expect(useSyncStore.getState().playlistsById.size).toBe(0);
});

it('goes back before the deleted playlist leaves the screen', async () => {
  await renderPlaylist();
  const playlistCounts: number[] = [];
  jest
    .mocked(router.back)
    .mockImplementationOnce(() => playlistCounts.push(useSyncStore.getState().playlistsById.size));

  await pressButtons('Playlist options', 'Delete playlist', 'Delete');

  expect(playlistCounts).toEqual([1]);
});

it('explains a playlist that does not exist', async () => {
  await renderPlaylist({ id: 'deleted' });

  expect(screen.getByText('Playlist not found')).toBeOnTheScreen();
});
