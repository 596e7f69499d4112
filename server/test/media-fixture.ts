import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { memoize } from 'es-toolkit';
import sharp from 'sharp';
import { onTestFinished, vi } from 'vitest';

export const AUDIO_DURATION_MS = 10_000;

/** Returns the bytes of the file that FFmpeg writes for `ffmpegArguments`. */
export function renderMedia(extension, ffmpegArguments) {
  const directory = mkdtempSync(join(tmpdir(), 'tonelark-'));
  const path = join(directory, `media.${extension}`);
  execFileSync('ffmpeg', ['-loglevel', 'error', ...ffmpegArguments, path]);
  const bytes = readFileSync(path);
  rmSync(directory, { recursive: true });
  return bytes;
}

/** Five seconds of a tone, then five of silence. */
export const createAudio = memoize((extension) =>
  renderMedia(extension, [
    ...['-f', 'lavfi', '-i', 'sine=duration=5', '-af', 'apad=whole_dur=10'],
    ...(extension === 'm4a' ? ['-movflags', '+faststart'] : []),
  ]),
);

export function createImage({ width = 1200, height = 900, background = '#c83828' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();
}

export function truncateFile(bytes) {
  return bytes.subarray(0, Math.floor(bytes.length / 2));
}

/** Lists every file of the media directory, temporary ones included. */
export function listMediaFiles(server) {
  return readdirSync(server.config.MEDIA_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name);
}

/** Empties PATH until the current test ends. */
export function hideFfmpeg() {
  vi.stubEnv('PATH', '');
  onTestFinished(() => vi.unstubAllEnvs());
}
