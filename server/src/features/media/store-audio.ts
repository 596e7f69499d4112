import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { convertToAac } from './ffmpeg.js';
import { createCorruptAudioError, inspectAudio } from './inspect-audio.js';
import type { MediaStore } from './media-store.js';

/** Covers encoder padding, and MP3 durations that are estimated from the bitrate. */
const DURATION_TOLERANCE_MS = 1000;

export interface StoredAudio {
  audioName: string;
  durationMs: number;
}

/** Stores the file at `sourcePath` as AAC in M4A. Only other formats need FFmpeg. */
export async function storeAudio(mediaStore: MediaStore, sourcePath: string): Promise<StoredAudio> {
  const source = await inspectAudio(sourcePath);
  let durationMs = source.durationMs ?? 0;

  async function convertSource(outputPath: string): Promise<void> {
    await convertToAac({ path: sourcePath, container: source.container }, outputPath);
    const declaredMs = durationMs;
    durationMs = (await inspectAudio(outputPath)).durationMs ?? 0;
    if (durationMs === 0 || durationMs < declaredMs - DURATION_TOLERANCE_MS) {
      throw createCorruptAudioError(`it declares ${declaredMs} ms, but holds ${durationMs} ms`);
    }
  }

  const audioName = await mediaStore.storeFile('m4a', (outputPath) =>
    source.isPlayable
      ? pipeline(createReadStream(sourcePath), createWriteStream(outputPath))
      : convertSource(outputPath),
  );
  return { audioName, durationMs };
}
