import { getHomophoneKey, getSoundDistance } from './pronunciation';

it.each([
  ['shí jiān', 'shì jiàn'],
  ['nǎ r', 'nà'],
  ['Cháng chéng', 'cháng chéng'],
])('treats %s and %s as homophones', (first, second) => {
  expect(getHomophoneKey(first)).toBe(getHomophoneKey(second));
});

it('distinguishes ü from u', () => {
  expect(getHomophoneKey('lǜ')).not.toBe(getHomophoneKey('lù'));
});

it.each([
  ['shān', 'sān', 0.5],
  ['xīn', 'xīng', 0.5],
  ['tiān', 'nián', 1],
  ['tiān', 'mǎ', 2],
  ['shí jiān', 'shí qián', 0.5],
])('puts %s and %s at distance %d', (first, second, expectedDistance) => {
  expect(getSoundDistance(first, second)).toBe(expectedDistance);
});
