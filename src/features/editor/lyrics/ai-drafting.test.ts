import { createDraftLine, createEditorToken, mockDraftServer } from '@test/draft-fixtures';
import { mockApiRoute } from '@test/fake-api';

import { openDraftSession } from '../draft/draft-session';
import { draftTranslations, draftWords } from './ai-drafting';

async function createRun() {
  const lines = [...'纸飞机'].map((text) =>
    createDraftLine(text, { tokens: [createEditorToken(text, 'zhǐ')] }),
  );
  const server = mockDraftServer({ lines });
  const session = await openDraftSession('draft-1', 'backup');
  const controller = new AbortController();
  return { server, controller, run: { session, signal: controller.signal, onProgress: jest.fn() } };
}

it('stops when a batch of translations makes no progress', async () => {
  const { server, run } = await createRun();
  const route = mockApiRoute('POST /editor/songs/draft-1/ai/translations', () => ({
    draft: server.draft,
    remainingCount: 2,
  }));

  await draftTranslations(run, 'en');

  expect(route).toHaveBeenCalledTimes(2);
});

it('sends no further batch once aborted', async () => {
  const { server, controller, run } = await createRun();
  const route = mockApiRoute('POST /editor/songs/draft-1/ai/translations', () => {
    controller.abort();
    return { draft: server.draft, remainingCount: 2 };
  });

  await draftTranslations(run, 'en');

  expect(route).toHaveBeenCalledTimes(1);
});

it('continues words from the cursor of the previous batch', async () => {
  const { run } = await createRun();
  mockApiRoute('GET /editor/songs/draft-1/words', () => ({ words: Array(9).fill({ missing: ['example'] }) }));
  const route = mockApiRoute('POST /editor/songs/draft-1/ai/words', () => ({
    nextCursor: null,
    remainingCount: 0,
  }));
  route.mockReturnValueOnce({ nextCursor: 'word-8', remainingCount: 1 });

  await draftWords(run);

  expect(route.mock.calls.map(([{ body }]) => body)).toEqual([{}, { cursor: 'word-8' }]);
});
