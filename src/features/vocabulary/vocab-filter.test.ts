import { createWordEntry, sourcedEntry } from '@test/vocab-fixtures';

import { EMPTY_FILTER, findEntries, type VocabFilter } from './vocab-filter';

const entries = [
  sourcedEntry,
  createWordEntry('绿色', 'lǜ sè', { origin: 'auto', word: { meaningsEn: ['green'], hskLevel: 3 } }),
  createWordEntry('歌', 'gē', { word: { meaningsEn: ['song (music)'], meaningsEs: ['canción'] } }),
];

function findHanzi(filter: Partial<VocabFilter>, language: 'en' | 'es' = 'en', limit = 10) {
  return findEntries(entries, { ...EMPTY_FILTER, ...filter }, { language, limit }).map(
    ({ word }) => word.hanzi,
  );
}

it.each(['间', '時間', 'shijian', 'Shi Jian', 'shíjiān', 'shi2jian1', 'jian', ' PERIOD '])(
  'finds 时间 by "%s"',
  (query) => {
    expect(findHanzi({ query })).toEqual(['时间']);
  },
);

it.each(['lvse', 'lü', 'lu:4', 'luse'])('finds 绿色 by "%s"', (query) => {
  expect(findHanzi({ query })).toEqual(['绿色']);
});

it.each(['ian', '3', '.*'])('finds nothing by "%s"', (query) => {
  expect(findHanzi({ query })).toEqual([]);
});

it('finds a Spanish meaning typed without its accent', () => {
  expect(findHanzi({ query: 'cancion' }, 'es')).toEqual(['歌']);
});

it.each<[Partial<VocabFilter>, string[]]>([
  [{ origin: 'auto' }, ['绿色']],
  [{ hskLevel: 2 }, ['时间']],
  [{ hskLevel: null }, ['歌']],
  [{ origin: 'manual', hskLevel: 3 }, []],
])('filters by %j', (filter, expected) => {
  expect(findHanzi(filter)).toEqual(expected);
});

it('stops at the limit', () => {
  expect(findHanzi({}, 'en', 2)).toEqual(['时间', '绿色']);
});
