import { describe, expect, it } from 'vitest';

import { buildPitchContour } from './pitch-contour.js';

describe('buildPitchContour', () => {
  it('holds a short first note at its frequency', () => {
    expect(buildPitchContour([{ midiNote: 69, seconds: 0.2 }])).toEqual(Array(20).fill(440));
  });

  it('glides from the previous note', () => {
    const contour = buildPitchContour([{ midiNote: 69, seconds: 0.25 }], 64);

    expect(contour[0]).toBeLessThan(400);
    expect(contour.at(-1)).toBeCloseTo(440, 1);
  });
});
