import { createDraftLine, createEditorToken } from '@test/draft-fixtures';
import { mockApiRoute } from '@test/fake-api';
import { pressButton, renderEditor } from '@test/song-editor-fixture';
import { createWord } from '@test/song-fixtures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/lib/api/types';

function mockAnnotation(tokens: Schemas['EditorToken'][]) {
  return mockApiRoute('POST /editor/lyrics/annotate', ({ body }) => ({
    lines: (body as { lines: string[] }).lines.map(() => ({
      tokens: tokens.map((token) => ({ ...token, isCorrected: true })),
    })),
  }));
}

describe('the token sheet', () => {
  it('applies a chosen reading to repeated lines', async () => {
    const server = await renderEditor({ lines: [createDraftLine('a'), createDraftLine('b')] });
    const token = createEditorToken('还', 'huán');
    mockApiRoute('GET /editor/words/alternatives', () => ({
      alternatives: [{ ...token, meaningsEn: ['to return'] }],
    }));
    mockAnnotation([createEditorToken('我', 'wǒ'), token]);

    await pressButton('2 readings');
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

  it('opens for a character that has no reading, and offers none to keep', async () => {
    const token = { ...createEditorToken('𠀀', '', true), wordId: null };
    await renderEditor({ lines: [createDraftLine('a', { tokens: [token] })] });

    await pressButton(/^𠀀/);

    await screen.findByRole('button', { name: 'Add this word' });
    expect(screen.queryByRole('button', { name: /^Keep/ })).toBeNull();
  });

  it.each([
    ['Hide example 还好', 'Show example 还好', false],
    ['Show example 还好', 'Hide example 还好', true],
  ])('turns "%s" into "%s"', async (label, expectedLabel, isInitiallyHidden) => {
    const token = createEditorToken('还', 'hái');
    const text = { hanzi: '还好', pinyin: '', en: 'Fine', es: null, tokens: [token] };
    const examples = [{ ...text, id: 'example-1', source: 'ai' as const, credit: null }];
    const wordPath = `/words/${encodeURIComponent('word-还')}`;
    let isHidden = isInitiallyHidden;
    mockApiRoute(`GET ${wordPath}`, () => createWord(token, { examples: isHidden ? [] : examples }));
    mockApiRoute(`GET /editor${wordPath}/hidden-examples`, () => ({ examples: isHidden ? examples : [] }));
    mockApiRoute(
      'PATCH /editor/examples/example-1',
      ({ body }) => ({ isHidden } = body as { isHidden: boolean }),
    );
    await renderEditor({ lines: [createDraftLine('a')] });
    await pressButton('1 reading');

    await pressButton(label);

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });
});

describe('AI-drafted words', () => {
  const tokens = [createEditorToken('纸', 'zhǐ'), createEditorToken('鸢', 'yuān')];

  beforeEach(() => {
    const words = tokens.map((token) => ({ word: createWord(token), missing: [], isAiDrafted: true }));
    mockApiRoute('GET /editor/songs/draft-1/words', () => ({ words, unknownTokens: [] }));
  });

  it('shows the next word after one is approved', async () => {
    mockApiRoute(`POST /editor/words/${encodeURIComponent('word-纸')}/approve`, () => ({}));
    await renderEditor({ lines: [createDraftLine('a', { tokens })] });
    await pressButton('2 AI words');

    await pressButton('Looks right');

    expect(await screen.findByText('Meanings of 鸢 yuān')).toBeOnTheScreen();
  });

  it('keeps a word whose approval fails', async () => {
    await renderEditor({ lines: [createDraftLine('a', { tokens })] });
    await pressButton('2 AI words');

    await pressButton('Looks right');

    await screen.findByText('Needs a connection');
    expect(screen.getByText('Meanings of 纸 zhǐ')).toBeOnTheScreen();
  });

  it('omits a word that the lines no longer use', async () => {
    await renderEditor({ lines: [createDraftLine('a', { tokens: tokens.slice(1) })] });

    expect(await screen.findByRole('button', { name: '1 AI word' })).toBeOnTheScreen();
  });
});
