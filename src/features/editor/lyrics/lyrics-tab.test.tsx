import { createDraftLine, createEditorToken } from '@test/draft-fixtures';
import { createErrorResponse, mockApiRoute } from '@test/fake-api';
import { pressButton, renderEditor } from '@test/song-editor-fixture';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

async function importText(hanzi: string) {
  const lines = [{ hanzi, startMs: null, endMs: null }];
  mockApiRoute('POST /editor/lyrics/parse', () => ({ format: 'text', lines, warnings: [], omittedRows: [] }));
  fireEvent.changeText(screen.getByLabelText('Or paste the text'), hanzi);
  await pressButton('Import text');
  await pressButton('Done');
}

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

  expect(await screen.findByRole('button', { name: '2 AI lines' })).toBeOnTheScreen();
});

it('restores a deleted line with Undo', async () => {
  await renderEditor({ lines: [createDraftLine('a', { translationEn: 'Still me' })] });
  await pressButton('Edit line 1');
  await pressButton('Delete line');
  expect(screen.getByText('No lyrics yet')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(await screen.findByText('Still me')).toBeOnTheScreen();
});

it('restores the lines that an import replaced with Undo', async () => {
  const line = createDraftLine('a', { startMs: 1000, translationEn: 'Still me' });
  const server = await renderEditor({ lines: [line] });
  await pressButton('Import lyrics');
  await importText('纸飞机');

  await pressButton('Undo');

  await waitFor(() =>
    expect(server.draft.lines).toMatchObject([{ id: 'a', startMs: 1000, translationEn: 'Still me' }]),
  );
});

it('imports translations without changing the lyrics', async () => {
  const server = await renderEditor({ lines: [createDraftLine('a')] });
  mockApiRoute('POST /editor/lyrics/match-translations', () => ({
    translations: ['Still me'],
    unmatchedTexts: [],
  }));
  await pressButton('Import lyrics');
  fireEvent.press(screen.getByRole('radio', { name: 'Translations only' }));

  await importText('Still me');

  await waitFor(() =>
    expect(server.draft.lines).toMatchObject([{ hanzi: '我还', translationEn: 'Still me' }]),
  );
});

it('keeps a trailing space in a line field while the draft stores trimmed text', async () => {
  const server = await renderEditor({ lines: [createDraftLine('a')] });
  await pressButton('Edit line 1');

  fireEvent.changeText(screen.getByLabelText('English'), 'Still ');

  await waitFor(() => expect(server.draft.lines[0]?.translationEn).toBe('Still'));
  expect(screen.getByLabelText('English').props.value).toBe('Still ');
});

it('removes an added line that is left blank', async () => {
  await renderEditor({ lines: [createDraftLine('a')] });
  await pressButton('Add a line');

  await pressButton('Done');

  expect(screen.queryByTestId('draft-line-1')).toBeNull();
});
