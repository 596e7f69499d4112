import { describe, expect, it } from 'vitest';

import { renderMedia } from '../../../test/media-fixture.js';
import { hasPartialLastFrame } from './mp3-frames.js';

describe.each([
  ['a constant bitrate', ['-b:a', '320k']],
  ['a variable bitrate', ['-q:a', '4']],
  ['MPEG-2', ['-ar', '22050']],
  ['MPEG-2.5', ['-ar', '8000']],
])('an MP3 file with %s and no Xing header', (_title, encoderArguments) => {
  const renderMp3 = () =>
    renderMedia('mp3', [
      '-f',
      'lavfi',
      '-i',
      'anoisesrc=duration=1:seed=1',
      '-write_xing',
      '0',
      ...encoderArguments,
    ]);

  it('is complete as encoded', () => {
    expect(hasPartialLastFrame(renderMp3())).toBe(false);
  });

  it('is complete with an ID3v1 tag at its end', () => {
    expect(hasPartialLastFrame(Buffer.concat([renderMp3(), Buffer.from('TAG'.padEnd(128))]))).toBe(false);
  });

  it('is partial without its last 10 bytes', () => {
    expect(hasPartialLastFrame(renderMp3().subarray(0, -10))).toBe(true);
  });
});
