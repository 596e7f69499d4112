import { createErrorResponse, mockApiRoute } from '@test/fake-api';
import { fakePlayer, renderWithPlayback } from '@test/player-fixture';
import { createSong } from '@test/song-fixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { SongLinkScreen } from './song-link-screen';

it('plays the linked song and opens the player', async () => {
  mockApiRoute('GET /songs/song-1', () => createSong());
  renderWithPlayback(<SongLinkScreen />, { routeParams: { id: 'song-1' } });
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/player'));
  expect(fakePlayer.source?.uri).toContain('/media/song-1.m4a');
});

it('explains a link to a song that does not exist', async () => {
  mockApiRoute('GET /songs/song-1', () => createErrorResponse(404, 'not_found'));
  renderWithPlayback(<SongLinkScreen />, { routeParams: { id: 'song-1' } });
  expect(await screen.findByText('This song isn’t available')).toBeOnTheScreen();
});
