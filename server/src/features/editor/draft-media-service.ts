import { rm } from 'node:fs/promises';
import { basename } from 'node:path';

import type { DraftRow } from '../../db/schema/drafts.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import { inspectAudio } from '../media/inspect-audio.js';
import type { MediaService } from '../media/media-service.js';
import type { MediaStore } from '../media/media-store.js';
import { storeArtwork } from '../media/store-artwork.js';
import { storeAudio } from '../media/store-audio.js';
import type { Waveform } from '../media/waveform.js';
import { type AudioConverter, createAudioConverter, NO_CONVERSION } from './audio-conversion.js';
import { createEditColumns, getDraftRow, lockDraftRow, updateDraftRow } from './draft-rows.js';
import { removeUnusedMedia } from './unused-media.js';

/** `uploadPath` is a file in the media store's temporary directory, which the service takes over. */
export interface DraftMediaService extends AudioConverter {
  prepareUploadDirectory(): Promise<string>;
  replaceAudio(draftId: string, uploadPath: string): Promise<void>;
  replaceArtwork(draftId: string, uploadPath: string): Promise<void>;
  getWaveform(draftId: string): Promise<Waveform>;
}

interface DraftMediaServiceOptions extends Pick<Dependencies, 'database' | 'logger' | 'getCurrentTime'> {
  mediaService: MediaService;
  mediaStore: MediaStore;
}

export function createDraftMediaService(options: DraftMediaServiceOptions): DraftMediaService {
  const { database, getCurrentTime, mediaService, mediaStore } = options;
  const converter = createAudioConverter(options);

  /** Updates the draft, then removes whichever of the old and new files is left unused. */
  async function updateMedia(draftId: string, columns: Partial<DraftRow>): Promise<void> {
    const names = [columns.audioName, columns.artworkName];
    try {
      await database.transaction(async (transaction) => {
        const { audioName, artworkName } = await lockDraftRow(transaction, draftId);
        names.push(audioName, artworkName);
        await updateDraftRow(transaction, draftId, columns);
      });
    } finally {
      await removeUnusedMedia(database, mediaStore, names);
    }
  }

  return {
    ...converter,

    async prepareUploadDirectory() {
      await mediaStore.removeAbandonedFiles();
      return mediaStore.temporaryDirectory;
    },

    async replaceAudio(draftId, uploadPath) {
      let isQueued = false;
      try {
        if ((await inspectAudio(uploadPath)).isPlayable) {
          const audio = await storeAudio(mediaStore, uploadPath);
          await updateMedia(draftId, { ...audio, ...NO_CONVERSION, ...createEditColumns(getCurrentTime()) });
          return;
        }
        const job = { conversionSourceName: basename(uploadPath), conversionLeaseExpiresAt: new Date(0) };
        await updateMedia(draftId, { ...NO_CONVERSION, ...job });
        isQueued = true;
        await converter.startPendingConversion(draftId);
      } finally {
        if (!isQueued) await rm(uploadPath, { force: true });
      }
    },

    async replaceArtwork(draftId, uploadPath) {
      try {
        const artwork = await storeArtwork(mediaStore, uploadPath);
        await updateMedia(draftId, { ...artwork, ...createEditColumns(getCurrentTime()) });
      } finally {
        await rm(uploadPath, { force: true });
      }
    },

    async getWaveform(draftId) {
      const { audioName } = await getDraftRow(database, draftId);
      if (!audioName) throw new ApiError('not_found', `Draft "${draftId}" has no audio`);
      return mediaService.getWaveform(audioName);
    },
  };
}
