import { createDraftLine, createEditorToken, mockDraftServer } from '@test/draft-fixtures';
import { createErrorResponse, mockApiRoute } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { createWord } from '@test/song-fixtures';
import { signInTestUser } from '@test/test-session';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/lib/api/types';

import type { Draft } from '../draft/draft-types';
import { SongEditorScreen } from './song-editor-screen';

async function renderEditor(overrides: Partial<Draft> = {}) {
  const server = mockDraftServer(overrides);
  await signInTestUser({ role: 'editor' });
  renderScreen(<SongEditorScreen />, { routeParams: { id: 'draft-1' } });
  await screen.findByText('Saved');
  return server;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name }))[0]!);
}

function mockAnnotation(tokens: Schemas['EditorToken'][]) {
  return mockApiRoute('POST /editor/lyrics/annotate', ({ body }) => ({
    lines: (body as { lines: string[] }).lines.map(() => ({
      tokens: tokens.map((token) => ({ ...token, isCorrected: true })),
    })),
  }));
}

it('refuses a learner', async () => {
  await signInTestUser();
  renderScreen(<SongEditorScreen />, { routeParams: { id: 'draft-1' } });

  expect(screen.getByText('For editors only')).toBeOnTheScreen();
});

it('shows a problem on its line and disables Publish', async () => {
  await renderEditor({
    lines: [createDraftLine('a', { startMs: 0, endMs: 2400 }), createDraftLine('b', { startMs: 2000 })],
    problems: [
      { code: 'overlap', field: 'startMs', lineId: 'b', lineNumber: 2, params: { otherLineNumber: 1 } },
    ],
  });

  expect(await screen.findByTestId('draft-line-1')).toHaveTextContent(/Starts 0.4 s before line 1 ends/);
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

it('enables Publish only once the server has validated an edit', async () => {
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Artist'), '陈晨');

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled());
});

it('marks an empty field of a new draft once its problem is opened', async () => {
  await renderEditor({ artist: '', problems: [{ code: 'required', field: 'artist', params: {} }] });
  expect(screen.queryByRole('alert')).toBeNull();

  await pressButton('1 problem');
  await pressButton('Enter the artist');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the artist');
});

it('marks text that is too long to save', async () => {
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Artist'), '陈'.repeat(101));

  expect(screen.getByText('Use at most 100 characters')).toBeOnTheScreen();
});

it('saves on leaving', async () => {
  const server = await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Artist'), '陈晨');

  screen.unmount();

  await waitFor(() => expect(server.draft.artist).toBe('陈晨'));
});

it('polls a conversion and shows why it failed', async () => {
  const server = await renderEditor({ isConverting: true });

  server.draft = { ...server.draft, isConverting: false, conversionErrorCode: 'audio_too_long' };

  expect(await screen.findByText('That recording is too long for a song.')).toBeOnTheScreen();
});

it('applies a chosen reading to repeated lines', async () => {
  const server = await renderEditor({ lines: [createDraftLine('a'), createDraftLine('b')] });
  const token = createEditorToken('还', 'huán');
  mockApiRoute('GET /editor/words/alternatives', () => ({
    alternatives: [{ ...token, meaningsEn: ['to return'] }],
  }));
  mockAnnotation([createEditorToken('我', 'wǒ'), token]);

  await pressButton('2 readings to check');
  fireEvent.press(await screen.findByRole('radio', { name: /huán/ }));

  await waitFor(() =>
    expect(server.draft.lines.map(({ tokens }) => tokens[1]?.pinyin)).toEqual(['huán', 'huán']),
  );
});

it('adds a missing word and links its token', async () => {
  const token = createEditorToken('纸鸢', 'zhǐ yuān');
  const server = await renderEditor({
    lines: [createDraftLine('a', { tokens: [{ ...token, wordId: null }] })],
  });
  const addRoute = mockApiRoute('POST /editor/words', () => createWord(token));
  mockAnnotation([token]);

  await pressButton('纸鸢');
  await pressButton('Add this word');
  fireEvent.changeText(screen.getByLabelText('English meanings'), 'kite\n\npaper kite ');
  await pressButton('Save');

  await waitFor(() => expect(server.draft.lines[0]?.tokens[0]?.wordId).toBe('word-纸鸢'));
  expect(addRoute.mock.calls[0]?.[0].body).toMatchObject({
    hanzi: '纸鸢',
    meaningsEn: ['kite', 'paper kite'],
  });
});

it('hides an example', async () => {
  const token = createEditorToken('还', 'hái');
  const example = {
    id: 'example-1',
    hanzi: '还好',
    pinyin: '',
    en: 'Fine',
    es: null,
    tokens: [token],
    source: 'ai' as const,
    credit: null,
  };
  mockApiRoute(`GET /words/${encodeURIComponent('word-还')}`, () =>
    createWord(token, { examples: [example] }),
  );
  const hideRoute = mockApiRoute('PATCH /editor/examples/example-1', () => ({}));
  await renderEditor({ lines: [createDraftLine('a')] });

  await pressButton('1 reading to check');
  await pressButton('Hide example 还好');

  await screen.findByText('Example hidden');
  expect(hideRoute.mock.calls[0]?.[0].body).toEqual({ isHidden: true });
});

it('names the line of pasted text that cannot be read', async () => {
  await renderEditor({ lines: [createDraftLine('a')] });
  mockApiRoute('POST /editor/lyrics/parse', () => createErrorResponse(422, 'invalid_timestamp', { line: 7 }));

  await pressButton('Import lyrics');
  fireEvent.changeText(screen.getByLabelText('Or paste the text'), '[0x:00]我');
  await pressButton('Import text');

  expect(await screen.findByText(/^Line 7: A time in the lyrics is mistyped/)).toBeOnTheScreen();
});

it('keeps pasted text when its sheet closes', async () => {
  await renderEditor({ lines: [createDraftLine('a')] });
  await pressButton('Import lyrics');
  fireEvent.changeText(screen.getByLabelText('Or paste the text'), '纸飞机');

  fireEvent(screen.getByLabelText('Or paste the text'), 'accessibilityEscape');
  expect(screen.queryByLabelText('Or paste the text')).toBeNull();
  await pressButton('Import lyrics');

  expect(screen.getByLabelText('Or paste the text')).toHaveDisplayValue('纸飞机');
});

it('drafts translations in batches and marks them for checking', async () => {
  const lines = ['纸', '鸢'].map((text) =>
    createDraftLine(text, { tokens: [createEditorToken(text, 'zhǐ')], translationEs: 'Papel' }),
  );
  const server = await renderEditor({ lines });
  mockApiRoute('GET /editor/songs/draft-1/words', () => ({ words: [], unknownTokens: [] }));
  mockApiRoute('POST /editor/songs/draft-1/ai/translations', () => {
    const { revision } = server.draft;
    const draftedLines = lines.map((line, index) =>
      index < revision ? { ...line, translationEn: 'Paper', aiDraftedLanguages: ['en' as const] } : line,
    );
    server.draft = { ...server.draft, lines: draftedLines, revision: revision + 1 };
    return { draft: server.draft, remainingCount: lines.length - revision };
  });

  await pressButton('Draft with AI');
  await pressButton('Start drafting');

  expect(await screen.findByRole('button', { name: '2 AI drafts to check' })).toBeOnTheScreen();
});

it('restores a deleted line with Undo', async () => {
  await renderEditor({ lines: [createDraftLine('a', { translationEn: 'Still me' })] });
  await pressButton('Edit line 1');
  await pressButton('Delete line');
  expect(screen.getByText('No lyrics yet')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(await screen.findByText('Still me')).toBeOnTheScreen();
});
