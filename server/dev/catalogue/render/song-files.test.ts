import { readFileSync } from 'node:fs';

import { parseBuffer } from 'music-metadata';
import { describe, expect, it } from 'vitest';

import { scores } from '../scores/index.js';
import { buildSongMetadata, formatLrc, formatTimestamp } from './song-files.js';
import { getDurationSeconds } from './timeline.js';

describe('formatTimestamp', () => {
  it('carries rounding into the minutes', () => {
    expect(formatTimestamp(59.996)).toBe('01:00.00');
  });
});

describe.each(scores)('committed files of $slug', (score) => {
  function readSongFile(fileName: string): Buffer {
    return readFileSync(new URL(`../songs/${score.slug}/${fileName}`, import.meta.url));
  }

  it('has the lyrics and times of the score', () => {
    expect(readSongFile('lyrics.lrc').toString()).toBe(formatLrc(score));
  });

  it('has the metadata of the score', () => {
    expect(JSON.parse(readSongFile('song.json').toString())).toEqual(buildSongMetadata(score));
  });

  it('has audio of the duration of the score', async () => {
    const { format } = await parseBuffer(readSongFile('audio.m4a'));

    expect(format.duration).toBeCloseTo(getDurationSeconds(score), 0);
  });
});
