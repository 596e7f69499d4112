import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useSyncStore } from '@/features/sync/sync-store';
import { limits } from '@/lib/api/limits.generated';
import { renderScreen } from '@test/render-screen';
import { createPlaylistRecord, signInWithRecords } from '@test/sync-fixture';

import { PlaylistsScreen } from './playlists-screen';

async function submitName(name: string) {
  fireEvent.press(screen.getByRole('button', { name: 'New playlist' }));
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Create' })));
}

it('offers sign-in when signed out', () => {
  renderScreen(<PlaylistsScreen />);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('offers Retry when the first download fails', () => {
  useSyncStore.setState({ status: 'failed' });

  renderScreen(<PlaylistsScreen />);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('creates a playlist with the trimmed name', async () => {
  await signInWithRecords();
  renderScreen(<PlaylistsScreen />);

  await submitName('  Ballads ');

  expect(await screen.findByRole('button', { name: 'Ballads, 0 songs' })).toBeOnTheScreen();
});

it.each([
  ['   ', 'Enter a name'],
  ['x'.repeat(41), 'Use at most 40 characters'],
])('refuses the name "%s"', async (name, expectedError) => {
  await signInWithRecords();
  renderScreen(<PlaylistsScreen />);

  await submitName(name);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('keeps the typed name when it cannot be stored', async () => {
  await signInWithRecords();
  renderScreen(<PlaylistsScreen />);
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));

  await submitName('Ballads');

  expect(await screen.findByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ballads');
});

it('explains the limit on playlists before asking for a name', async () => {
  const playlists = Array.from({ length: limits.playlists }, (_, index) =>
    createPlaylistRecord({ id: `playlist-${index}` }),
  );
  await signInWithRecords({ playlists });
  renderScreen(<PlaylistsScreen />);

  fireEvent.press(screen.getByRole('button', { name: 'New playlist' }));

  expect(await screen.findByText(/up to 200 playlists/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

it('opens a playlist', async () => {
  await signInWithRecords({ playlists: [createPlaylistRecord()] });
  renderScreen(<PlaylistsScreen />);

  fireEvent.press(await screen.findByRole('button', { name: 'Ballads, 0 songs' }));

  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/playlist/[id]', params: { id: 'playlist-1' } });
});
