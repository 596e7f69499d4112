import { createLineFixture } from '../song-fixture.js';
import { createPublishableDraft } from '../starter-draft.js';

/** Appears in every record of the owner, so that a leak is visible in any response. */
export const PRIVATE_TEXT = 'private-text-of-the-owner';

/** A server whose learner, the owner, has one record of every kind, and whose editor has a draft. */
export async function createPopulatedServer(serverOptions) {
  const { server, song, line, client, user } = await createLineFixture(
    { lines: ['我等你', '时间'] },
    serverOptions,
  );
  const { wordId } = line.tokens[0];
  const create = async (path, body) =>
    (
      await client
        .post(path)
        .send(body)
        .ok(({ status }) => status < 300)
    ).body;
  await create('/vocab', { wordId, sourceLineId: line.id });
  await create('/tutor', { lineId: line.id, text: PRIVATE_TEXT, messageId: 'message-1' });
  await create('/reports', { lineId: line.id, kind: 'timing', language: 'en', note: PRIVATE_TEXT });
  await create('/requests', { title: 'Title', artist: 'Artist', note: PRIVATE_TEXT });
  const playlist = await create('/playlists', { name: PRIVATE_TEXT, songIds: [song.id] });
  const [request] = (await client.get('/requests')).body.items;

  const editor = await server.signIn({ role: 'editor' });
  const draft = await createPublishableDraft(editor.client);
  const [report] = (await editor.client.get('/editor/reports')).body.items;

  const idByCollection = {
    '/songs': song.id,
    '/words': wordId,
    '/vocab': wordId,
    '/playlists': playlist.id,
    '/requests': request.id,
    '/editor/songs': draft.id,
    '/editor/words': wordId,
    '/editor/reports': report.id,
    '/editor/requests': request.id,
  };
  return {
    server,
    owner: { client, user },
    editor,
    valueByField: {
      wordId,
      lineId: line.id,
      sourceLineId: line.id,
      songIds: song.id,
      requestId: request.id,
      messageId: 'message-1',
      revision: draft.revision,
    },
    /** Fills a path's parameter with the id of the existing record. */
    fillPath: (path) => path.replace(/\{\w+\}/, idByCollection[path.split('/{')[0]] ?? 'unknown'),
  };
}
