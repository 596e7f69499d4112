import { formatPlayingTime, formatSongCount } from './format-playlist';

it('groups the digits of a song count', () => {
  expect(formatSongCount(1000, 'en')).toBe('1,000 songs');
});

it.each([
  [61_000, '2 min'],
  [3_599_000, '1 h 0 min'],
  [210_000_000, '58 h 20 min'],
])('shows %d ms as "%s", with no-break spaces', (durationMs, expected) => {
  expect(formatPlayingTime(durationMs, 'en')).toBe(expected.replaceAll(' ', '\u00A0'));
});
