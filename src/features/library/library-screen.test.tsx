import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { addRecentSong } from '@/features/playback/recent-songs-store';
import { updateSettings } from '@/features/settings/settings-store';
import { queryClient } from '@/lib/query-client';
import { createErrorResponse, mockApiRoute } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { createSong } from '@test/song-fixtures';
import { signInTestUser } from '@test/test-session';

import { LibraryScreen } from './library-screen';

const ballad = createSong({
  titleScripts: { simplified: '等你回来', traditional: '等你回來' },
  knownPercent: 78,
});
const chartSong = createSong({
  id: 'song-2',
  title: 'Summer',
  titleHanzi: '夏天',
  genre: 'chart',
  hskMin: null,
  hskMax: null,
});

function mockSongList(items = [ballad, chartSong]) {
  return mockApiRoute('GET /songs', () => ({ items, nextCursor: null }));
}

/** Loads the Library once, closes it, and makes the server unreachable. */
async function cacheSongs(items = [ballad]) {
  const route = mockSongList(items);
  renderScreen(<LibraryScreen />);
  await screen.findByText('等你回来');
  screen.unmount();
  queryClient.clear();
  route.mockImplementation(() => Promise.reject(new TypeError('Network request failed')));
}

describe('song cards', () => {
  it('show the titles, the artist and the HSK range', async () => {
    mockSongList();
    renderScreen(<LibraryScreen />);

    expect(
      await screen.findByLabelText('等你回来, Waiting for You, Tonelark Studio, HSK 1–4'),
    ).toBeOnTheScreen();
  });

  it('omit the range of a song without leveled words', async () => {
    mockSongList();
    renderScreen(<LibraryScreen />);

    expect(await screen.findByRole('button', { name: /夏天/ })).not.toHaveTextContent(/HSK/);
  });

  it('use the chosen script', async () => {
    updateSettings({ script: 'traditional' });
    mockSongList();
    renderScreen(<LibraryScreen />);

    expect(await screen.findByText('等你回來')).toBeOnTheScreen();
  });

  it('open the player', async () => {
    mockSongList();
    renderScreen(<LibraryScreen />);

    await userEvent.press(await screen.findByRole('button', { name: /等你回来/ }));

    await waitFor(() => expect(router.navigate).toHaveBeenCalledWith('/player'));
  });
});

describe('filters', () => {
  it('send the trimmed search text', async () => {
    const route = mockSongList();
    renderScreen(<LibraryScreen />);

    await userEvent.paste(screen.getByLabelText('Search songs'), ' 夏天 ');

    await waitFor(() => expect(route.mock.lastCall?.[0].query.query).toBe('夏天'));
  });

  it('send the selected genre', async () => {
    const route = mockSongList();
    renderScreen(<LibraryScreen />);

    await userEvent.press(screen.getByRole('radio', { name: 'Drama theme' }));

    await waitFor(() => expect(route.mock.lastCall?.[0].query.genre).toBe('drama'));
  });

  it('explain an empty result', async () => {
    mockSongList([]);
    renderScreen(<LibraryScreen />);

    await userEvent.press(screen.getByRole('radio', { name: 'Chart' }));

    expect(await screen.findByText('No songs match')).toBeOnTheScreen();
  });
});

describe('the HSK level', () => {
  it('adds the known share to cards once it is chosen', async () => {
    mockSongList();
    renderScreen(<LibraryScreen />);

    await userEvent.press(screen.getByRole('button', { name: /Find songs at your level/ }));
    await userEvent.press(screen.getByRole('radio', { name: /HSK 3/ }));

    expect(await screen.findByText('You know 78%')).toBeOnTheScreen();
  });

  it('lets the server sort the whole catalogue', async () => {
    updateSettings({ hskLevel: 3 });
    const route = mockSongList();
    renderScreen(<LibraryScreen />);

    await userEvent.press(screen.getByRole('checkbox', { name: 'Easiest first' }));

    await waitFor(() =>
      expect(route.mock.lastCall?.[0].query).toMatchObject({ sort: 'known', hskLevel: '3' }),
    );
  });
});

describe('without a connection', () => {
  it('shows the cached songs under a banner', async () => {
    await cacheSongs();
    renderScreen(<LibraryScreen />);

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByText('等你回来')).toBeOnTheScreen();
  });

  it('shows the cached known share', async () => {
    updateSettings({ hskLevel: 2 });
    await cacheSongs();
    renderScreen(<LibraryScreen />);

    expect(await screen.findByText('You know 78%')).toBeOnTheScreen();
  });

  it.each([
    ['account', () => signInTestUser()],
    ['level', async () => updateSettings({ hskLevel: 5 })],
  ])('omits the known share that was cached for another %s', async (_name, changeScope) => {
    updateSettings({ hskLevel: 2 });
    await cacheSongs();
    await changeScope();
    renderScreen(<LibraryScreen />);

    expect(await screen.findByRole('button', { name: /等你回来/ })).not.toHaveTextContent(/You know/);
  });

  it('does not suggest searching by pinyin or lyrics', async () => {
    await cacheSongs();
    renderScreen(<LibraryScreen />);

    await userEvent.paste(screen.getByLabelText('Search songs'), 'deng ni');

    expect(await screen.findByText(/search covers only titles and artists/)).toBeOnTheScreen();
  });

  it('asks for a connection when nothing is cached', async () => {
    renderScreen(<LibraryScreen />);

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  });

  it('reloads when the connection returns', async () => {
    onlineManager.setOnline(false);
    renderScreen(<LibraryScreen />);
    await screen.findByText('Needs a connection');
    mockSongList();

    act(() => onlineManager.setOnline(true));

    expect(await screen.findByText('等你回来')).toBeOnTheScreen();
  });
});

it('appends the next page at the end of the list', async () => {
  mockApiRoute('GET /songs', ({ query }) =>
    query.cursor === 'page-2'
      ? { items: [chartSong], nextCursor: null }
      : { items: [ballad], nextCursor: 'page-2' },
  );
  renderScreen(<LibraryScreen />);

  expect(await screen.findByText('夏天')).toBeOnTheScreen();
  expect(screen.getByText('等你回来')).toBeOnTheScreen();
});

it('loads the next page on Retry after it failed', async () => {
  const route = mockApiRoute('GET /songs', ({ query }) =>
    query.cursor ? createErrorResponse(500, 'internal_error') : { items: [ballad], nextCursor: 'page-2' },
  );
  renderScreen(<LibraryScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  route.mockImplementation(() => ({ items: [chartSong], nextCursor: null }));

  await userEvent.press(retryButton);

  expect(await screen.findByText('夏天')).toBeOnTheScreen();
  expect(screen.getByText('等你回来')).toBeOnTheScreen();
});

it('loads the songs on Retry after a server error', async () => {
  mockApiRoute('GET /songs', () => createErrorResponse(500, 'internal_error'));
  renderScreen(<LibraryScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockSongList();

  await userEvent.press(retryButton);

  expect(await screen.findByText('等你回来')).toBeOnTheScreen();
});

it('lists recently played songs under Continue listening', async () => {
  addRecentSong(chartSong);
  mockSongList([ballad]);
  renderScreen(<LibraryScreen />);

  await screen.findByText('等你回来');

  expect(screen.getByRole('button', { name: 'Continue listening: 夏天' })).toBeOnTheScreen();
});

it("replaces the known share with the account's after sign-in", async () => {
  updateSettings({ hskLevel: 2 });
  mockSongList([ballad]);
  renderScreen(<LibraryScreen />);
  await screen.findByText('You know 78%');
  mockSongList([{ ...ballad, knownPercent: 91 }]);

  await signInTestUser();

  expect(await screen.findByText('You know 91%')).toBeOnTheScreen();
});
