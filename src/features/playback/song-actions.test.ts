import { mockApiRoute } from '@test/fake-api';
import { advancePlayback, fakePlayer } from '@test/player-fixture';
import { createSong } from '@test/song-fixtures';
import { router } from 'expo-router';

import { writeCachedValue } from '@/lib/offline-cache';

import { playSong, startSong } from './song-actions';

it('requests the audio before it opens the player screen', async () => {
  playSong(createSong());
  expect(fakePlayer.source?.uri).toContain('song-1');
  expect(router.navigate).not.toHaveBeenCalled();
  await advancePlayback(50);
  expect(router.navigate).toHaveBeenCalledWith('/player');
});

it('opens the player screen while slow audio is still buffering', async () => {
  jest.spyOn(fakePlayer, 'replaceAsync').mockReturnValueOnce(new Promise(() => undefined));
  playSong(createSong());
  await advancePlayback(150);
  expect(router.navigate).toHaveBeenCalledWith('/player');
});

it('opens the player screen once on a double tap', async () => {
  playSong(createSong());
  playSong(createSong());
  await advancePlayback(200);
  expect(router.navigate).toHaveBeenCalledTimes(1);
});

it('keeps the chosen audio when the server is unreachable and the cached song is older', async () => {
  await writeCachedValue('song:song-1', createSong({ audioUrl: '/media/previous.m4a' }));
  startSong(createSong());
  await advancePlayback(100);
  expect(fakePlayer.source?.uri).toContain('song-1.m4a');
});

describe('a song whose audio was replaced', () => {
  beforeEach(() => {
    mockApiRoute('GET /songs/song-1', () => createSong({ audioUrl: '/media/replacement.m4a' }));
    startSong(createSong());
  });

  it('plays the new audio', async () => {
    await advancePlayback(100);
    expect(fakePlayer.source?.uri).toContain('replacement.m4a');
  });

  it('does not interrupt a song that was started meanwhile', async () => {
    startSong(createSong({ id: 'song-2' }));
    await advancePlayback(100);
    expect(fakePlayer.source?.uri).toContain('song-2');
  });
});
