import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';

import { ApiError } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import { createCorruptAudioError } from './inspect-audio.js';

const TIMEOUT_MS = 10 * 60_000;
const INTERRUPTED_EXIT_CODE = 255;
const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;
/** Slightly over the limit, so that a longer file is still recognized as too long. */
const MAX_DECODED_SECONDS = limits.audioDurationMs / 1000 + 1;

interface AudioInput {
  path: string;
  container: string;
}

async function runFfmpeg({ path, container }: AudioInput, outputArguments: string[]): Promise<Buffer> {
  const commandArguments = [
    ...['-nostdin', '-loglevel', 'fatal', '-threads', '1'],
    // A fixed demuxer and protocol keep a playlist disguised as audio from opening other files or URLs.
    ...['-protocol_whitelist', 'file', '-f', container, '-i', `file:${path}`],
    ...['-map', '0:a:0', '-t', String(MAX_DECODED_SECONDS), ...outputArguments],
  ];
  const options = { encoding: 'buffer', timeout: TIMEOUT_MS, maxBuffer: MAX_OUTPUT_BYTES } as const;
  try {
    return (await promisify(execFile)('ffmpeg', commandArguments, options)).stdout;
  } catch (error) {
    const { code } = error as ExecFileException;
    if (code === 'ENOENT') {
      throw new ApiError(
        'ffmpeg_unavailable',
        'FFmpeg is not on PATH; install it, or supply AAC audio in M4A',
      );
    }
    throw typeof code === 'number' && code !== INTERRUPTED_EXIT_CODE
      ? createCorruptAudioError('FFmpeg cannot decode it')
      : error;
  }
}

/** True if FFmpeg exited because it received SIGINT or SIGTERM from outside this process. */
export function isFfmpegInterrupted(error: unknown): boolean {
  const { code, killed } = error as ExecFileException;
  return code === INTERRUPTED_EXIT_CODE && !killed;
}

export async function convertToAac(input: AudioInput, outputPath: string): Promise<void> {
  await runFfmpeg(input, [
    ...['-c:a', 'aac', '-b:a', '160k', '-ac', '2', '-ar', '44100'],
    // Without metadata and version strings, equal input gives an equal content hash.
    ...['-map_metadata', '-1', '-map_chapters', '-1', '-bitexact'],
    ...['-movflags', '+faststart', '-f', 'ipod', `file:${outputPath}`],
  ]);
}

/** Returns mono, unsigned 8-bit samples. */
export function decodeSamples(input: AudioInput, sampleRate: number): Promise<Buffer> {
  return runFfmpeg(input, ['-ac', '1', '-ar', String(sampleRate), '-f', 'u8', 'pipe:1']);
}
