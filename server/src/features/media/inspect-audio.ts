import { fileTypeFromFile } from 'file-type';
import { parseFile } from 'music-metadata';

import { ApiError } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import { isContainerComplete } from './container-integrity.js';
import { assertFileSize } from './file-size.js';

/** The values are also the names of FFmpeg's demuxers. */
const containerByExtension: Record<string, string> = {
  m4a: 'mp4',
  mp4: 'mp4',
  mp3: 'mp3',
  wav: 'wav',
  flac: 'flac',
  ogg: 'ogg',
  oga: 'ogg',
  opus: 'ogg',
};

interface AudioInfo {
  container: string;
  /** The duration that the file's header declares, if it declares one. */
  durationMs: number | null;
  /** True for AAC in M4A, which is stored unchanged. */
  isPlayable: boolean;
}

export function createCorruptAudioError(cause: string): ApiError {
  return new ApiError('audio_corrupt', `The audio file is truncated or damaged: ${cause}`);
}

function assertAudioDuration(durationMs: number): void {
  if (durationMs <= limits.audioDurationMs) return;
  const message = `The audio is longer than the limit of ${limits.audioDurationMs / 60_000} minutes`;
  throw new ApiError('audio_too_long', message, { maxDurationMs: limits.audioDurationMs });
}

/** Identifies the file by its content, whatever its name, and refuses what cannot become a song's audio. */
export async function inspectAudio(path: string): Promise<AudioInfo> {
  await assertFileSize(path, limits.audioBytes);
  const fileType = await fileTypeFromFile(path);
  const container = containerByExtension[fileType?.ext ?? ''];
  if (!fileType || !container) {
    const message = `The content is ${fileType?.mime ?? 'of no known type'}, not MP3, M4A, WAV, FLAC or OGG audio`;
    throw new ApiError('audio_unsupported', message);
  }
  if (!(await isContainerComplete(path, container))) {
    throw createCorruptAudioError(`the ${container} container is incomplete`);
  }

  const { format } = await parseFile(path, { skipCovers: true }).catch((error: Error) => {
    throw createCorruptAudioError(error.message);
  });
  if (!format.sampleRate) throw createCorruptAudioError('it has no audio stream');
  const durationMs = format.duration ? Math.round(format.duration * 1000) : null;
  assertAudioDuration(durationMs ?? 0);
  const isAacOnly = container === 'mp4' && format.codec === 'MPEG-4/AAC' && !format.hasVideo;
  return { container, durationMs, isPlayable: isAacOnly && durationMs !== null };
}
