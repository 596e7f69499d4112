import { apiUrl } from './addresses';

const FEED_PAGE_SIZE = 500;

/** Runs in the page. A browser's 5 MB of localStorage cannot hold 20,000 words, as a phone's storage does. */
export function installMemoryStorage() {
  const valueByKey = new Map();
  const storage = {
    getItem: (key) => valueByKey.get(key) ?? null,
    setItem: (key, value) => valueByKey.set(key, value),
    removeItem: (key) => valueByKey.delete(key),
    key: (index) => [...valueByKey.keys()][index],
    get length() {
      return valueByKey.size;
    },
  };
  Object.defineProperty(window, 'localStorage', { value: storage });
}

/** Answers the change feed with more records than the starter catalogue could supply. `vocabEntries` may grow later. */
export function mockChangeFeed(page, { vocabEntries = [], playlists = [] }) {
  return page.route(`${apiUrl}/sync/changes*`, (route) => {
    const cursor = new URL(route.request().url()).searchParams.get('cursor');
    const startIndex = Number(cursor);
    const endIndex = Math.min(vocabEntries.length, startIndex + FEED_PAGE_SIZE);
    const json = {
      vocabEntries: vocabEntries.slice(startIndex, endIndex),
      deletedWordIds: [],
      playlists: cursor === null ? playlists : [],
      deletedPlaylistIds: [],
      settings: {},
      cursor: String(endIndex),
      hasMore: endIndex < vocabEntries.length,
      isReset: false,
      serverTime: new Date().toISOString(),
    };
    return route.fulfill({ json });
  });
}
