import { describe, expect, it } from 'vitest';

import { createRequestFixture } from '../../../test/request-fixture.js';
import { publishTestSong } from '../../../test/song-fixture.js';

async function createMatchFixture() {
  const fixture = await createRequestFixture();
  await fixture.importTrackFile('title,artist\n绿光,孙燕姿\n遇见,孙燕姿\n遇见,其他歌手\n晴天,周杰伦\n');
  const listMatches = async (query) =>
    (await fixture.server.client.get('/request-matches').query(query).expect(200)).body.items;
  return { ...fixture, listMatches };
}

describe('GET /request-matches', () => {
  it.each(['绿', '綠光', 'Lǜ guāng', 'lvguang', 'lu guang'])(
    'finds a track by the title %s',
    async (title) => {
      const { listMatches } = await createMatchFixture();

      expect(await listMatches({ title })).toMatchObject([{ title: '绿光', artist: '孙燕姿' }]);
    },
  );

  it('ranks the typed artist first', async () => {
    const { listMatches } = await createMatchFixture();

    const matches = await listMatches({ title: '遇见', artist: '其他' });

    expect(matches.map(({ artist }) => artist)).toEqual(['其他歌手', '孙燕姿']);
  });

  it("finds an artist's tracks from a search for the artist", async () => {
    const { listMatches } = await createMatchFixture();

    expect(await listMatches({ title: 'zhou jielun' })).toMatchObject([{ title: '晴天' }]);
  });

  it.each(['', '%', '_'])('matches nothing for the title %j', async (title) => {
    const { listMatches } = await createMatchFixture();

    expect(await listMatches({ title })).toEqual([]);
  });

  it.each(['晴天', 'qingtian'])('lists a requested track once, with its votes, for %s', async (title) => {
    const { firstLearner, requestSong, listMatches } = await createMatchFixture();
    await requestSong(firstLearner, { title: '晴天', artist: '周杰倫' });

    expect(await listMatches({ title })).toMatchObject([{ artist: '周杰伦', voterCount: 1 }]);
  });

  it('lists a published track once, as the song', async () => {
    const { server, listMatches } = await createMatchFixture();
    const { id } = await publishTestSong(server, { titleHanzi: '晴天', artist: '周杰伦' });

    expect(await listMatches({ title: '晴天' })).toMatchObject([{ song: { id } }]);
  });

  it('gives a request the names of the track that the learner confirmed', async () => {
    const { firstLearner, requestSong, listMatches } = await createMatchFixture();
    const [{ catalogueTrackId }] = await listMatches({ title: 'qingtian' });

    const request = await requestSong(firstLearner, { title: 'qingtian', artist: 'Jay', catalogueTrackId });

    expect(request).toMatchObject({ title: '晴天', artist: '周杰伦', catalogueTrackId });
  });
});

describe('importTracks', () => {
  it('adds only the tracks that are new', async () => {
    const { importTrackFile } = await createMatchFixture();

    const result = await importTrackFile('title,artist\n綠光,孫燕姿\n后来,刘若英\n');

    expect(result).toEqual({ addedCount: 1, duplicateCount: 1, skippedRows: [] });
  });
});
