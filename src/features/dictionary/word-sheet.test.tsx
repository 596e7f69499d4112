import { mockApiRoute } from '@test/fake-api';
import { advancePlayback, fakePlayer, renderWithPlayback, songLines } from '@test/player-fixture';
import { createLine, createSong, createToken, createWord } from '@test/song-fixtures';
import { createVocabEntry, signInWithRecords } from '@test/sync-fixture';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getAvailableVoicesAsync, speak } from 'expo-speech';
import { Platform } from 'react-native';

import { updateSettings } from '@/features/settings/settings-store';
import { useSyncStore } from '@/features/sync/sync-store';
import { writeCachedValue } from '@/lib/offline-cache';

import { WordSheet } from './word-sheet';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn(), stop: jest.fn() }));

const token = createToken('时间', 'shí jiān', { wordId: 'time', traditional: '時間', estimatedLevel: 2 });
const source = { song: createSong(), line: songLines[0] };
const example = {
  id: 'example-1',
  hanzi: '时间',
  pinyin: 'shí jiān',
  en: 'An example',
  es: null,
  tokens: [token],
  source: 'project',
  credit: null,
};

function createTimeWord(overrides) {
  return createWord(token, { id: 'time', meaningsEn: ['time'], ...overrides });
}

function renderSelection(selection) {
  renderWithPlayback(<WordSheet selection={selection} onClose={jest.fn()} />);
}

async function renderWord(wordOverrides = {}, selectionOverrides = {}) {
  mockApiRoute('GET /words/time', () => createTimeWord(wordOverrides));
  renderSelection({ token, ...selectionOverrides });
  await screen.findByText(/HSK/);
}

function mockVoices(languages) {
  jest
    .mocked(getAvailableVoicesAsync)
    .mockResolvedValue(languages.map((language) => ({ identifier: language, language })));
}

beforeEach(() => mockVoices(['en-US', 'zh-TW', 'zh-CN']));

describe('content', () => {
  it('shows the reading, tones, level and meaning', async () => {
    await renderWord();
    for (const text of ['shí', 'jiān', 'Tones 2 · 1', 'HSK 2', 'time']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("shows the dictionary's tone rather than the line's", async () => {
    await renderWord(
      { hanzi: '不', pinyin: 'bù', tones: [4] },
      { token: { ...createToken('不', 'bú'), wordId: 'time' } },
    );
    expect(screen.getByText('bù')).toBeOnTheScreen();
  });

  it('shows "Not in HSK" despite an estimated level', async () => {
    await renderWord({ hskLevel: null });
    expect(screen.getByText('Not in HSK')).toBeOnTheScreen();
  });

  it.each([
    ['Spanish meanings', ['tiempo'], 'tiempo'],
    ['English meanings when Spanish ones are missing', [], 'time'],
  ])('in Spanish shows %s', async (_title, meaningsEs, expectedText) => {
    updateSettings({ uiLanguage: 'es' });
    await renderWord({ meaningsEs });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [{ source: 'tatoeba', credit: 'Tatoeba #1, CC BY 2.0 FR' }, 'Tatoeba #1, CC BY 2.0 FR'],
    [{ source: 'ai' }, 'Written by AI'],
  ])('attributes an example with %j', async (exampleOverrides, expectedText) => {
    await renderWord({ examples: [{ ...example, ...exampleOverrides }] });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('lists the characters with their meanings', async () => {
    const character = {
      hanzi: '间',
      traditional: '間',
      pinyin: 'jiān',
      tone: 1,
      meaningEn: 'between',
      meaningEs: null,
    };
    await renderWord({ characters: [{ ...character, hanzi: '时', meaningEn: 'hour' }, character] });
    expect(screen.getByText('between')).toBeOnTheScreen();
  });

  it('explains a token without a dictionary entry', () => {
    renderSelection({ token: { ...token, wordId: null } });
    expect(screen.getByText(/isn’t in the dictionary/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('offers Retry without a connection', async () => {
    renderSelection({ token });
    await screen.findByText('Needs a connection');
    mockApiRoute('GET /words/time', () => createTimeWord());
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(await screen.findByText('time')).toBeOnTheScreen();
  });

  it("reads the source song's cached words without a connection", async () => {
    await writeCachedValue('song-words:song-1', [createTimeWord()]);
    renderSelection({ token, source });
    expect(await screen.findByText('time')).toBeOnTheScreen();
  });
});

describe('audio', () => {
  it('speaks the word with a mainland voice', async () => {
    await renderWord();
    fireEvent.press(screen.getByRole('button', { name: 'Say this word' }));
    await waitFor(() =>
      expect(speak).toHaveBeenCalledWith(
        '时间',
        expect.objectContaining({ language: 'zh-CN', voice: Platform.select({ android: 'zh-CN' }) }),
      ),
    );
  });

  it('has no speech button for a reading that the engine would not say', async () => {
    await renderWord({ isDefaultReading: false });
    expect(screen.queryByRole('button', { name: 'Say this word' })).toBeNull();
  });

  it('explains that a Cantonese voice is not enough', async () => {
    mockVoices(['zh-HK', 'yue-HK']);
    await renderWord();
    fireEvent.press(await screen.findByRole('button', { name: 'No Mandarin voice' }));
    expect(await screen.findByText(/This phone has no Mandarin voice/)).toBeOnTheScreen();
  });

  it('plays the line of another song until the sheet closes', async () => {
    const song = createSong({ id: 'song-2', title: 'Farewell' });
    await renderWord({ songLines: [{ song, line: createLine(4, [token]) }] }, { source });
    fireEvent.press(screen.getByRole('button', { name: 'Play the line from Farewell' }));
    await advancePlayback(100);
    expect(fakePlayer.source?.uri).toContain('song-2');
    screen.unmount();
    expect(fakePlayer.playing).toBe(false);
  });
});

describe('saving', () => {
  it('saves the word with its source line', async () => {
    await signInWithRecords();
    await renderWord({}, { source });
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByRole('button', { name: 'Saved' });
    expect(useSyncStore.getState().entriesByWordId.get('time')?.sourceLineId).toBe(source.line.id);
  });

  it('restores the schedule when a removal is undone', async () => {
    await signInWithRecords({ vocabEntries: [createVocabEntry({ wordId: 'time', intervalDays: 30 })] });
    await renderWord();
    fireEvent.press(screen.getByRole('button', { name: 'Saved' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
    await screen.findByRole('button', { name: 'Saved' });
    expect(useSyncStore.getState().entriesByWordId.get('time')?.intervalDays).toBe(30);
  });

  it('records the lookup with its song session', async () => {
    await signInWithRecords();
    const lookupRoute = mockApiRoute('POST /lookups', () => ({ count: 1, autoSavedEntry: null }));
    await renderWord({}, { source, songSessionId: 'session-1' });
    await waitFor(() => expect(lookupRoute).toHaveBeenCalled());
    expect(lookupRoute.mock.calls[0][0].body).toMatchObject({ wordId: 'time', songSessionId: 'session-1' });
  });

  it('prompts sign-in on Save when signed out', async () => {
    await renderWord();
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await waitFor(() => expect(router.navigate).toHaveBeenCalledWith('/sign-in'));
  });
});
