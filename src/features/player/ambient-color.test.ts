import fc from 'fast-check';

import { colorsByScheme } from '@/constants/colors';

import { getAmbientColor, getContrastRatio } from './ambient-color';

it('measures black on white as 21:1', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

it.each(['light', 'dark'] as const)(
  'keeps muted text readable on any artwork colour in the %s theme',
  (scheme) => {
    const colors = colorsByScheme[scheme];
    fc.assert(
      fc.property(fc.nat(0xffffff), (value) => {
        const ambientColor = getAmbientColor(`#${value.toString(16).padStart(6, '0')}`, colors);
        expect(getContrastRatio(ambientColor, colors.textMuted)).toBeGreaterThanOrEqual(4.5);
      }),
      { seed: 20_270_110 },
    );
  },
);
