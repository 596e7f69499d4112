import { randomUUID } from 'node:crypto';

import { insertWordsOfLines } from './dictionary-fixture.js';
import { createTestServer } from './test-server.js';

const LINE_DURATION_MS = 4000;

/** Publishes a song whose `lines` are hanzi strings, and returns it with its lines as learners receive them. */
export async function publishTestSong(server, { id = randomUUID(), lines = ['你好'], ...details } = {}) {
  const tokensByLine = await insertWordsOfLines(server.database, lines);
  await server.services.songPublisher.publishSong({
    id,
    title: 'Test Song',
    titleHanzi: '歌',
    artist: 'Studio',
    genre: 'ballad',
    audioUrl: `/media/${id}.m4a`,
    artworkUrl: `/media/${id}.jpg`,
    ambientColor: '#334455',
    durationMs: lines.length * LINE_DURATION_MS,
    credit: null,
    ...details,
    lines: lines.map((hanzi, index) => ({
      id: `${id}-${index}`,
      startMs: index * LINE_DURATION_MS,
      endMs: (index + 1) * LINE_DURATION_MS,
      hanzi,
      translationEn: `Translation ${index + 1}`,
      translationEs: null,
      tokens: tokensByLine[index],
    })),
  });
  const { body } = await server.client.get(`/songs/${id}/lines`);
  return { ...(await server.services.songService.getSong(id)), ...body };
}

/** A server with one published song, its first line and a signed-in learner's client. */
export async function createLineFixture(songFields, { fixedTime, ...serverOptions } = {}) {
  const server = await createTestServer(serverOptions);
  if (fixedTime) server.clock.setTime(fixedTime);
  const song = await publishTestSong(server, songFields);
  return { server, aiClient: server.aiClient, song, line: song.lines[0], ...(await server.signIn()) };
}
