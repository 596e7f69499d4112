import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const VOICE_DIRECTORY = '/usr/share/gcin-voice/ogg';
// 5.ogg is the CC BY voice; the package's other voice, 3.ogg, is GPL.
const VOICE_FILE_NAME = '5.ogg';
// The melody replaces the tone, so the steadiest recording is preferred: tones 1, 2, 4, neutral, 3.
const TONE_SUFFIXES = ['', '2', '4', '1', '3'];
// The otherwise preferred recordings of these syllables have a break in their voicing.
const TONE_OVERRIDES: Record<string, string> = { ㄇㄠ: '2', ㄋㄠ: '2', ㄇㄞ: '4', ㄊㄨㄛ: '4' };

interface Segment {
  zhuyin: string;
  startSeconds: number;
  endSeconds: number;
}

// Sounds that the voice lacks, or whose recording has almost no vowel, are cut from other recordings.
const SPLICES: Record<string, Segment[]> = {
  ㄒㄧㄣ: [
    { zhuyin: 'ㄒㄧㄣ', startSeconds: 0, endSeconds: 0.205 },
    { zhuyin: 'ㄧㄣ', startSeconds: 0.08, endSeconds: 0.29 },
  ],
  ㄒㄧㄥ: [
    { zhuyin: 'ㄒㄧㄣ', startSeconds: 0, endSeconds: 0.205 },
    { zhuyin: 'ㄐㄧㄥ', startSeconds: 0.1, endSeconds: 0.29 },
  ],
  ㄒㄧㄢ: [
    { zhuyin: 'ㄒㄧㄣ', startSeconds: 0, endSeconds: 0.205 },
    { zhuyin: 'ㄐㄧㄢ', startSeconds: 0.11, endSeconds: 0.29 },
  ],
  ㄈㄢ: [
    { zhuyin: 'ㄈㄢ', startSeconds: 0, endSeconds: 0.22 },
    { zhuyin: 'ㄢ', startSeconds: 0.07, endSeconds: 0.29 },
  ],
  ㄏㄡ: [
    { zhuyin: 'ㄏㄡ', startSeconds: 0.08, endSeconds: 0.24 },
    { zhuyin: 'ㄡ', startSeconds: 0.07, endSeconds: 0.29 },
  ],
  ㄕㄟ: [
    { zhuyin: 'ㄕㄟ', startSeconds: 0, endSeconds: 0.22 },
    { zhuyin: 'ㄅㄟ', startSeconds: 0.08, endSeconds: 0.29 },
  ],
  ㄑㄩㄣ: [
    { zhuyin: 'ㄑㄩ', startSeconds: 0, endSeconds: 0.13 },
    { zhuyin: 'ㄐㄩㄣ', startSeconds: 0.1, endSeconds: 0.29 },
  ],
  ㄩㄣ: [{ zhuyin: 'ㄐㄩㄣ', startSeconds: 0.1, endSeconds: 0.29 }],
  ㄋ: [{ zhuyin: 'ㄋㄚ2', startSeconds: 0.05, endSeconds: 0.135 }],
};

/**
 * The recordings stop at about 0.3 s, before a final's closing glide or nasal.
 * Returns the sound that restores it: i, u, or a nasal murmur, which is alike for n and ng.
 */
export function getCoda(zhuyin: string): string | undefined {
  if (/[ㄞㄟ]$/.test(zhuyin)) return 'ㄧ';
  if (/[ㄠㄡ]$/.test(zhuyin)) return 'ㄨ';
  if (/[ㄢㄣㄤㄥ]$/.test(zhuyin)) return 'ㄋ';
  return undefined;
}

function findRecording(zhuyin: string): string {
  const recordingPath = TONE_SUFFIXES.map((suffix) =>
    path.join(VOICE_DIRECTORY, zhuyin + suffix, VOICE_FILE_NAME),
  ).find((candidate) => existsSync(candidate));
  if (!recordingPath) throw new Error(`${VOICE_DIRECTORY} has no recording of zhuyin "${zhuyin}"`);
  return recordingPath;
}

export function writeSpokenSyllable(zhuyin: string, wavPath: string): void {
  const inputs = SPLICES[zhuyin]?.map(
    (segment) =>
      `|sox ${findRecording(segment.zhuyin)} -p trim ${segment.startSeconds} =${segment.endSeconds}`,
  ) ?? [findRecording(zhuyin + (TONE_OVERRIDES[zhuyin] ?? ''))];
  execFileSync('sox', ['-R', ...inputs, '-b', '16', wavPath]);
}
