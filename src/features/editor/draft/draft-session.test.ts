import { createDraftLine, mockDraftServer } from '@test/draft-fixtures';
import { mockApiRoute } from '@test/fake-api';

import { fetchDraft } from './draft-api';
import { readBackup } from './draft-backup';
import { AUTOSAVE_DELAY_MS, openDraftSession, selectHasConflict, selectIsSaved } from './draft-session';
import { setHanzi, setTranslation, updateLine } from './line-edits';

const BACKUP_KEY = 'backup';

function openSession() {
  return openDraftSession('draft-1', BACKUP_KEY);
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it('saves several edits with one request after the delay', async () => {
  const server = mockDraftServer();
  const session = await openSession();
  session.editDetails({ artist: '陈' });
  session.editDetails({ artist: '陈晨' });

  jest.advanceTimersByTime(AUTOSAVE_DELAY_MS);
  await session.refreshDraft();

  expect(server.saveRoute).toHaveBeenCalledTimes(1);
  expect(server.draft.artist).toBe('陈晨');
});

it('sends an edit made during a save afterwards, with the new revision', async () => {
  const server = mockDraftServer();
  const session = await openSession();
  const saveDraft = server.saveRoute.getMockImplementation()!;
  let secondSave;
  server.saveRoute.mockImplementationOnce((request) => {
    session.editDetails({ title: 'Second' });
    secondSave = session.saveChanges();
    return saveDraft(request);
  });
  session.editDetails({ artist: 'First' });

  await session.saveChanges();
  await secondSave;

  expect(server.draft).toMatchObject({ artist: 'First', title: 'Second', revision: 3 });
  expect(selectIsSaved(session.store.getState())).toBe(true);
});

it('keeps a trailing space that the server trims', async () => {
  mockDraftServer();
  const session = await openSession();
  session.editDetails({ artist: 'Jay ' });

  await session.saveChanges();

  expect(session.store.getState().content.details.artist).toBe('Jay ');
});

it('adopts the tokens that the server generates for edited text', async () => {
  mockDraftServer({ lines: [createDraftLine('a')] });
  const session = await openSession();
  session.editLines((lines) => updateLine(lines, 'a', (line) => setHanzi(line, '新')));

  await session.saveChanges();

  expect(session.store.getState().content.lines[0]?.tokens).toMatchObject([{ text: '新' }]);
});

it('omits tokens that have not changed', async () => {
  const server = mockDraftServer({ lines: [createDraftLine('a')] });
  const session = await openSession();
  session.editDetails({ artist: '陈晨' });

  await session.saveChanges();

  expect(server.saveRoute.mock.calls[0]?.[0].body).not.toHaveProperty('lines.0.tokens');
});

it('saves the undoing of a correction', async () => {
  const line = createDraftLine('a');
  const server = mockDraftServer({ lines: [line] });
  const session = await openSession();
  session.editLines(() => [
    { ...line, tokens: line.tokens.map((token) => ({ ...token, isCorrected: true })) },
  ]);
  await session.saveChanges();

  session.undoEdit();
  await session.saveChanges();

  expect(server.saveRoute).toHaveBeenCalledTimes(2);
  expect(server.draft.lines[0]?.tokens).toEqual(line.tokens);
});

it('restores the changes of a failed save in the next session', async () => {
  const server = mockDraftServer({ lines: [createDraftLine('a')] });
  const session = await openSession();
  server.isReachable = false;
  session.editLines((lines) => updateLine(lines, 'a', (line) => setTranslation(line, 'en', 'Still me')));
  await session.saveChanges();
  server.isReachable = true;

  await (await openSession()).saveChanges();

  expect(server.draft.lines[0]?.translationEn).toBe('Still me');
  expect(await readBackup(BACKUP_KEY)).toBeNull();
});

it('sends the undoing of a correction whose response was lost', async () => {
  const line = createDraftLine('a');
  const server = mockDraftServer({ lines: [line] });
  const session = await openSession();
  session.editLines(() => [
    { ...line, tokens: line.tokens.map((token) => ({ ...token, isCorrected: true })) },
  ]);
  server.isReachable = false;
  await session.saveChanges();
  server.isReachable = true;

  session.undoEdit();
  await session.saveChanges();

  expect(server.saveRoute.mock.calls[1]?.[0].body).toHaveProperty('lines.0.tokens', line.tokens);
});

it('reports a conflict when another editor saved after the backup was written', async () => {
  const server = mockDraftServer();
  const session = await openSession();
  server.isReachable = false;
  session.editDetails({ artist: 'Mine' });
  await session.saveChanges();
  Object.assign(server, { isReachable: true, draft: { ...server.draft, revision: 2, artist: 'Theirs' } });

  const nextSession = await openSession();
  await nextSession.saveChanges();

  expect(selectHasConflict(nextSession.store.getState())).toBe(true);
  expect(nextSession.store.getState().content.details.artist).toBe('Mine');
});

it('publishes the revision that holds the last edit', async () => {
  const server = mockDraftServer();
  const publishRoute = mockApiRoute('POST /editor/songs/draft-1/publish', () => server.draft);
  const session = await openSession();
  session.editDetails({ artist: '陈晨' });

  await session.publishSong();

  expect(publishRoute.mock.calls[0]?.[0].body).toEqual({ revision: 2 });
});

it('publishes nothing when the last edit cannot be saved', async () => {
  const server = mockDraftServer();
  const publishRoute = mockApiRoute('POST /editor/songs/draft-1/publish', () => server.draft);
  const session = await openSession();
  session.editDetails({ artist: '陈晨' });
  server.isReachable = false;

  await expect(session.publishSong()).rejects.toMatchObject({ code: 'offline' });

  expect(publishRoute).not.toHaveBeenCalled();
});

it('undoes the keystrokes in one field together', async () => {
  mockDraftServer();
  const session = await openSession();
  session.editDetails({ title: 'Kite' }, 'title');
  session.editDetails({ artist: '陈' }, 'artist');
  session.editDetails({ artist: '陈晨' }, 'artist');

  session.undoEdit();

  expect(session.store.getState().content.details).toMatchObject({ title: 'Kite', artist: '林小雨' });
});

it('keeps an edit made while the server changes the draft', async () => {
  const server = mockDraftServer({ lines: [createDraftLine('a')] });
  const session = await openSession();

  await session.runServerEdit(async () => {
    session.editDetails({ artist: '陈晨' });
    server.draft = {
      ...server.draft,
      revision: 2,
      lines: [createDraftLine('a', { translationEn: 'By AI' })],
    };
    return { draft: await fetchDraft('draft-1') };
  });
  await session.saveChanges();

  expect(server.draft).toMatchObject({ artist: '陈晨', lines: [{ translationEn: 'By AI' }] });
});

describe('after another editor has saved', () => {
  async function createConflict() {
    const server = mockDraftServer();
    const session = await openSession();
    server.draft = { ...server.draft, revision: 2, title: 'Theirs' };
    session.editDetails({ artist: 'Mine' });
    await session.saveChanges();
    return { server, session };
  }

  it('stops saving until the conflict is resolved', async () => {
    const { server, session } = await createConflict();

    await session.saveChanges();

    expect(selectHasConflict(session.store.getState())).toBe(true);
    expect(server.saveRoute).toHaveBeenCalledTimes(1);
  });

  it('saves the changes of both on merging', async () => {
    const { server, session } = await createConflict();

    await session.resolveConflict('merge');
    await session.saveChanges();

    expect(server.draft).toMatchObject({ title: 'Theirs', artist: 'Mine' });
  });

  it.each([
    ['merge', '林小雨'],
    ['discard', 'Mine'],
  ] as const)('keeps their changes on an undo after %s', async (resolution, expectedArtist) => {
    const { server, session } = await createConflict();
    await session.resolveConflict(resolution);

    session.undoEdit();
    await session.saveChanges();

    expect(server.draft).toMatchObject({ title: 'Theirs', artist: expectedArtist });
  });

  it('takes their version on discarding', async () => {
    const { session } = await createConflict();

    await session.resolveConflict('discard');

    expect(session.store.getState().content.details).toMatchObject({ title: 'Theirs', artist: '林小雨' });
  });
});
