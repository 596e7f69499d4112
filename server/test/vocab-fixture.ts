import { words } from '../src/db/schema/dictionary.js';
import { catalogueState, lyricLines, songs } from '../src/db/schema/songs.js';
import { createTestServer } from './test-server.js';

const START_TIME = Date.parse('2026-03-01T12:00:00Z');

/** The server's clock stays at minute 0, so offline edits have negative minutes. */
export function getTimeAt(minutes) {
  return new Date(START_TIME + minutes * 60_000).toISOString();
}

function createWordRow(id, fields = {}) {
  return {
    id,
    hanzi: '时间',
    traditional: '時間',
    pinyin: 'shí jiān',
    tones: [2, 1],
    senses: [],
    meaningsEn: ['time'],
    meaningsEs: ['tiempo'],
    hskLevel: 2,
    readingRank: 0,
    isDefaultReading: true,
    source: 'cedict',
    ...fields,
  };
}

function createSongRow(id, version) {
  const scripts = { simplified: '时间', traditional: '時間' };
  return {
    id,
    title: 'Time',
    titleHanzi: '时间',
    artist: 'Studio',
    titleScripts: scripts,
    artistScripts: scripts,
    genre: 'ballad',
    audioUrl: '/media/a.m4a',
    artworkUrl: '/media/a.jpg',
    ambientColor: '#203040',
    durationMs: 60_000,
    status: 'published',
    publishedAt: new Date(START_TIME),
    version,
    headingSearchText: '',
    lyricsSearchText: '',
    wordLevels: [['word-0', 2]],
  };
}

/** Words `word-0`… and `queen`, songs `song-0` to `song-2`, and `line-0`, which uses `word-0` and `queen`. */
export async function createVocabFixture({ wordCount = 3 } = {}) {
  const server = await createTestServer();
  server.clock.setTime(START_TIME);
  const wordIds = Array.from({ length: wordCount }, (_, index) => `word-${index}`);
  const queen = { hanzi: '后', traditional: '後', pinyin: 'hòu', tones: [4] };
  await server.database.insert(catalogueState).values({ id: 1, version: 3 });
  await server.database
    .insert(words)
    .values([...wordIds.map((id) => createWordRow(id)), createWordRow('queen', queen)]);
  await server.database
    .insert(songs)
    .values([0, 1, 2].map((index) => createSongRow(`song-${index}`, index + 1)));
  await server.database.insert(lyricLines).values({
    id: 'line-0',
    songId: 'song-0',
    index: 0,
    startMs: 1000,
    endMs: 3000,
    hanzi: '时间后',
    translationEn: 'The queen of time',
    tokens: [
      {
        text: '时间',
        simplified: '时间',
        traditional: '時間',
        pinyin: 'shí jiān',
        tones: [2, 1],
        wordId: 'word-0',
        estimatedLevel: 2,
      },
      {
        text: '后',
        simplified: '后',
        traditional: '后',
        pinyin: 'hòu',
        tones: [4],
        wordId: 'queen',
        estimatedLevel: null,
      },
    ],
  });
  return { server, wordIds, ...(await server.signIn()) };
}
