import { advancePlayback, fakePlayer } from '@test/player-fixture';
import { createSong } from '@test/song-fixtures';
import { router } from 'expo-router';

import { playSong } from './song-actions';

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
