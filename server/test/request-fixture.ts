import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { importTracks } from '../src/features/requests/track-import.js';
import { createTemporaryDirectory, createTestServer } from './test-server.js';

export const TRACK = { title: '后来', artist: 'Rene Liu' };

export async function createRequestFixture() {
  const server = await createTestServer();
  const [firstLearner, secondLearner, editor] = await Promise.all([
    server.signIn(),
    server.signIn(),
    server.signIn({ role: 'editor' }),
  ]);

  return {
    server,
    firstLearner,
    secondLearner,
    editor,
    requestSong: async ({ client }, fields = {}) =>
      (
        await client
          .post('/requests')
          .send({ ...TRACK, ...fields })
          .expect(200)
      ).body,
    listRequests: async ({ client }) => (await client.get('/requests').expect(200)).body.items,
    listQueue: async () => (await editor.client.get('/editor/requests').expect(200)).body.items,
    async importTrackFile(content) {
      const path = join(await createTemporaryDirectory(), 'tracks.csv');
      await writeFile(path, content);
      return importTracks(server.database, path);
    },
  };
}
