import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { and, eq, lt } from 'drizzle-orm';
import pLimit from 'p-limit';

import { type DraftRow, songDrafts } from '../../db/schema/drafts.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import { isFfmpegInterrupted } from '../media/ffmpeg.js';
import type { MediaStore } from '../media/media-store.js';
import { storeAudio } from '../media/store-audio.js';
import { createEditColumns, getDraftRow } from './draft-rows.js';
import { conversionErrorCodeSchema } from './draft-schemas.js';
import { removeUnusedMedia } from './unused-media.js';

const LEASE_MS = 15_000;
const LEASE_RENEWAL_INTERVAL_MS = 5000;

export const NO_CONVERSION = {
  conversionSourceName: null,
  conversionLeaseExpiresAt: null,
  conversionErrorCode: null,
};

export interface AudioConverter {
  /** Converts the draft's pending upload in the background, unless a live instance is already doing so. */
  startPendingConversion(draftId: string): Promise<void>;
}

interface AudioConverterOptions extends Pick<Dependencies, 'database' | 'logger' | 'getCurrentTime'> {
  mediaStore: MediaStore;
}

export function createAudioConverter({
  database,
  logger,
  getCurrentTime,
  mediaStore,
}: AudioConverterOptions): AudioConverter {
  // One conversion at a time leaves the other cores to learners' requests.
  const runSerially = pLimit(1);
  const getLeaseExpiry = (): Date => new Date(getCurrentTime().getTime() + LEASE_MS);
  const logFailure = (error: unknown): void => logger.error({ err: error }, 'Audio conversion failed');

  /** Changes nothing if a newer upload has replaced this one or the draft is gone. */
  async function updateJob(draftId: string, sourceName: string, columns: Partial<DraftRow>): Promise<void> {
    await database
      .update(songDrafts)
      .set(columns)
      .where(and(eq(songDrafts.id, draftId), eq(songDrafts.conversionSourceName, sourceName)));
  }

  async function convertSource(sourcePath: string): Promise<Partial<DraftRow>> {
    try {
      return { ...(await storeAudio(mediaStore, sourcePath)), ...createEditColumns(getCurrentTime()) };
    } catch (error) {
      // A shutdown signal also reaches FFmpeg; the job then stays pending for the next instance.
      if (isFfmpegInterrupted(error)) throw error;
      if (!(error instanceof ApiError)) logFailure(error);
      const code = error instanceof ApiError ? error.code : null;
      return { conversionErrorCode: conversionErrorCodeSchema.catch('internal_error').parse(code) };
    }
  }

  async function runJob(
    draftId: string,
    sourceName: string,
    previousAudioName: string | null,
  ): Promise<void> {
    const sourcePath = join(mediaStore.temporaryDirectory, sourceName);
    const leaseRenewal = setInterval(() => {
      updateJob(draftId, sourceName, { conversionLeaseExpiresAt: getLeaseExpiry() }).catch(logFailure);
    }, LEASE_RENEWAL_INTERVAL_MS).unref();
    const result = await runSerially(convertSource, sourcePath).finally(() => clearInterval(leaseRenewal));
    await updateJob(draftId, sourceName, { ...NO_CONVERSION, ...result });
    await rm(sourcePath, { force: true });
    await removeUnusedMedia(database, mediaStore, [previousAudioName, result.audioName]);
  }

  return {
    async startPendingConversion(draftId) {
      const [{ affectedRows }] = await database
        .update(songDrafts)
        .set({ conversionLeaseExpiresAt: getLeaseExpiry() })
        .where(and(eq(songDrafts.id, draftId), lt(songDrafts.conversionLeaseExpiresAt, getCurrentTime())));
      if (affectedRows === 0) return;
      const { conversionSourceName, audioName } = await getDraftRow(database, draftId);
      if (conversionSourceName) runJob(draftId, conversionSourceName, audioName).catch(logFailure);
    },
  };
}
