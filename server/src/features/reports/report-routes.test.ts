import { describe, expect, it } from 'vitest';

import { createLineFixture } from '../../../test/song-fixture.js';

async function createReportFixture() {
  const fixture = await createLineFixture({ lines: ['我还在等你'] });
  const { client: editorClient } = await fixture.server.signIn({ role: 'editor' });
  return {
    ...fixture,
    editorClient,
    sendReport: (fields) =>
      fixture.client.post('/reports').send({ lineId: fixture.line.id, language: 'en', ...fields }),
    listReports: async () => (await editorClient.get('/editor/reports').expect(200)).body.items,
  };
}

describe('reports', () => {
  it('shows editors the reported word with its line', async () => {
    const { song, line, sendReport, listReports } = await createReportFixture();

    await sendReport({ kind: 'pinyin', wordId: line.tokens[0].wordId, note: 'Wrong tone' }).expect(204);

    expect(await listReports()).toMatchObject([
      {
        kind: 'pinyin',
        songId: song.id,
        lineId: line.id,
        lineHanzi: '我还在等你',
        subject: '我 wǒ',
        note: 'Wrong tone',
      },
    ]);
  });

  it('shows editors the reported answer', async () => {
    const { aiClient, client, line, sendReport, listReports } = await createReportFixture();
    aiClient.replyToNextRequest(() => 'A wrong answer');
    await client.post('/tutor').send({ lineId: line.id, text: 'Why?', messageId: 'message-1' });

    await sendReport({ kind: 'tutor_answer', messageId: 'message-1' }).expect(204);

    expect(await listReports()).toMatchObject([{ subject: 'A wrong answer' }]);
  });

  it("refuses a report of another user's answer", async () => {
    const { editorClient, line, sendReport } = await createReportFixture();
    await editorClient
      .post('/tutor')
      .send({ lineId: line.id, text: 'Why?', messageId: 'message-1' })
      .expect(200);

    await sendReport({ kind: 'tutor_answer', messageId: 'message-1' }).expect(404);
  });

  it('names the missing messageId in a report of an answer', async () => {
    const { sendReport } = await createReportFixture();

    const { body } = await sendReport({ kind: 'tutor_answer' }).expect(400);

    expect(body.error.message).toContain('body.messageId');
  });

  it('removes a resolved report from the list', async () => {
    const { editorClient, sendReport, listReports } = await createReportFixture();
    await sendReport({ kind: 'timing' });
    const [report] = await listReports();

    await editorClient.delete(`/editor/reports/${report.id}`).expect(204);

    expect(await listReports()).toEqual([]);
  });

  it('regenerates a breakdown whose report is resolved', async () => {
    const { aiClient, client, editorClient, line, sendReport, listReports } = await createReportFixture();
    await client.post('/grammar').send({ lineId: line.id, language: 'en' });
    await sendReport({ kind: 'grammar' });
    const [report] = await listReports();

    await editorClient.delete(`/editor/reports/${report.id}`);

    await client.post('/grammar').send({ lineId: line.id, language: 'en' });
    expect(aiClient.requests).toHaveLength(2);
  });
});
