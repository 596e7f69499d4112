import { createSong } from '@test/song-fixtures';
import { renderHook } from '@testing-library/react-native';

import { addRecentSong, useRecentSongs } from './recent-songs-store';

function listRecentIdsAfter(playedIds) {
  playedIds.forEach((id) => addRecentSong(createSong({ id })));
  return renderHook(useRecentSongs).result.current.map(({ id }) => id);
}

it('moves a replayed song to the front', () => {
  expect(listRecentIdsAfter(['a', 'b', 'a'])).toEqual(['a', 'b']);
});

it('keeps the last ten songs', () => {
  expect(listRecentIdsAfter([...'abcdefghijkl'])).toEqual([...'lkjihgfedc']);
});
