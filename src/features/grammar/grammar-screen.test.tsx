import { createErrorResponse, mockApiRoute } from '@test/fake-api';
import { renderLineScreen } from '@test/line-screen-fixture';
import { createSong, createToken, createWord } from '@test/song-fixtures';
import { signInWithRecords } from '@test/sync-fixture';
import { signInTestUser } from '@test/test-session';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useSongStore } from '@/features/playback/song-store';
import { updateSettings } from '@/features/settings/settings-store';

import { GrammarScreen } from './grammar-screen';

const singToken = createToken('唱', 'chàng');
const breakdown = {
  pattern: 'Verb + result',
  summary: 'It links an action to how it is done.',
  parts: [
    {
      segment: '走得',
      pinyin: 'zǒu de',
      role: 'Verb',
      gloss: 'goes',
      tokens: [createToken('走得', 'zǒu de')],
    },
  ],
  reuse: [{ hanzi: '唱', pinyin: 'chàng', translation: 'She sings well', tokens: [singToken] }],
};

async function renderBreakdown(handler = () => breakdown) {
  await signInTestUser();
  mockApiRoute('POST /grammar', handler);
  renderLineScreen(<GrammarScreen />);
}

describe('GrammarScreen', () => {
  it('shows the summary, the parts and the examples', async () => {
    await renderBreakdown();

    for (const text of [breakdown.summary, 'zǒu de', 'goes', 'She sings well']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('opens the Word Sheet for a word of an example', async () => {
    mockApiRoute('GET /words/word-%E5%94%B1', () => createWord(singToken, { meaningsEn: ['to sing'] }));
    await renderBreakdown();

    fireEvent.press(await screen.findByRole('button', { name: /唱/ }));

    expect(await screen.findByText('to sing')).toBeOnTheScreen();
  });

  it("quotes the line's words in the learner's script", async () => {
    updateSettings({ script: 'traditional' });
    const parts = [{ ...breakdown.parts[0], tokens: [createToken('过', 'guo', { traditional: '過' })] }];

    await renderBreakdown(() => ({ ...breakdown, pattern: 'Verb + 过', parts }));

    expect(await screen.findByText('Verb + 過')).toBeOnTheScreen();
  });

  it("quotes a word in a part's role in the learner's script", async () => {
    updateSettings({ script: 'traditional' });
    const tokens = [createToken('过', 'guo', { traditional: '過' })];

    await renderBreakdown(() => ({
      ...breakdown,
      parts: [{ ...breakdown.parts[0], role: 'Verb + 过', tokens }],
    }));

    expect(await screen.findByText('Verb + 過')).toBeOnTheScreen();
  });

  it('counts a word of the line as a lookup in the open song session', async () => {
    useSongStore.setState({ song: createSong(), songSessionId: 'session-1' });
    await signInWithRecords();
    const lookupRoute = mockApiRoute('POST /lookups', () => ({}));
    renderLineScreen(<GrammarScreen />);

    fireEvent.press(await screen.findByRole('button', { name: '快' }));

    await waitFor(() => expect(lookupRoute).toHaveBeenCalled());
    expect(lookupRoute.mock.calls[0][0].body).toMatchObject({
      wordId: 'word-快',
      songSessionId: 'session-1',
    });
  });

  it('opens the tutor on the same line', async () => {
    await renderBreakdown();

    fireEvent.press(await screen.findByRole('button', { name: 'Ask a follow-up' }));

    expect(router.navigate).toHaveBeenCalledWith({
      pathname: '/tutor',
      params: { songId: 'song-1', lineId: 'line-0' },
    });
  });

  it('loads the breakdown on Retry after a failure', async () => {
    await renderBreakdown(
      jest.fn(() => breakdown).mockReturnValueOnce(createErrorResponse(502, 'ai_failed')),
    );

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText(breakdown.summary)).toBeOnTheScreen();
  });

  it('needs a connection for a breakdown that is not cached', async () => {
    await signInTestUser();

    renderLineScreen(<GrammarScreen />);

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  });

  it('offers sign-in, and sends no request, when signed out', async () => {
    const grammarRoute = mockApiRoute('POST /grammar', () => breakdown);

    renderLineScreen(<GrammarScreen />);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(grammarRoute).not.toHaveBeenCalled();
  });

  it('says when an editor has removed the line', async () => {
    renderLineScreen(<GrammarScreen />, 'removed-line');

    expect(await screen.findByText('This line is no longer in the song')).toBeOnTheScreen();
  });
});
