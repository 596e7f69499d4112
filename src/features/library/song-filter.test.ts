import { createSong } from '@test/song-fixtures';

import { filterSongs, type SongFilter } from './song-filter';

const songs = [
  createSong({
    id: 'ballad',
    titleScripts: { simplified: '等你回来', traditional: '等你回來' },
    knownPercent: 40,
  }),
  createSong({ id: 'chart', title: 'Café Nights', titleHanzi: '夏天', genre: 'chart', knownPercent: 90 }),
];

function listMatchingIds(filter: Partial<SongFilter>): string[] {
  return filterSongs(songs, { query: '', genre: null, sort: 'newest', ...filter }).map((song) => song.id);
}

it.each([
  ['the traditional title', '回來', 'ballad'],
  ['another case, width and accent', 'ＣＡＦＥ', 'chart'],
  ['the artist followed by the title', 'tonelark waiting', 'ballad'],
])('matches %s', (_description, query, expectedId) => {
  expect(listMatchingIds({ query })).toEqual([expectedId]);
});

it('filters by genre', () => {
  expect(listMatchingIds({ genre: 'chart' })).toEqual(['chart']);
});

it('sorts by the known share', () => {
  expect(listMatchingIds({ sort: 'known' })).toEqual(['chart', 'ballad']);
});
