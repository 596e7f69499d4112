import { join } from 'node:path';

import { LRUCache } from 'lru-cache';

import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import { createSignature, isSameSignature } from '../../text/signature.js';
import type { Catalogue } from '../songs/catalogue.js';
import { getMediaUrl, type MediaStore } from './media-store.js';
import { computeWaveform, type Waveform } from './waveform.js';

/** A URL stays the same within one window, so a saved draft does not reload the player, and lasts one more. */
const SIGNATURE_WINDOW_SECONDS = 6 * 60 * 60;
const CACHED_WAVEFORM_COUNT = 20;

export interface MediaSignature {
  expires?: number;
  signature?: string;
}

export interface MediaService {
  directory: string;
  createSignedUrl(name: string): string;
  /** Artwork is public. Audio is public while a published song uses it, and otherwise needs a signature. */
  getAccess(name: string, signature: MediaSignature): Promise<'public' | 'signed' | 'denied'>;
  getWaveform(audioName: string): Promise<Waveform>;
}

interface MediaServiceOptions extends Pick<Dependencies, 'config' | 'getCurrentTime'> {
  catalogue: Catalogue;
  mediaStore: MediaStore;
}

export function createMediaService({
  config,
  getCurrentTime,
  catalogue,
  mediaStore,
}: MediaServiceOptions): MediaService {
  let publishedAudio = { version: 0, urls: new Set<string>() };
  const waveformCache = new LRUCache<string, Waveform>({
    max: CACHED_WAVEFORM_COUNT,
    ignoreFetchAbort: true,
    fetchMethod: (audioName) => computeWaveform(join(mediaStore.directory, audioName)),
  });

  function signName(name: string, expires: number): string {
    return createSignature(config.AUTH_SECRET, `media ${name} ${expires}`);
  }

  function isSignatureValid(name: string, { expires = 0, signature = '' }: MediaSignature): boolean {
    return isSameSignature(signature, signName(name, expires)) && getCurrentTime().getTime() < expires * 1000;
  }

  async function isPublishedAudio(name: string): Promise<boolean> {
    const index = await catalogue.getIndex();
    if (publishedAudio.version !== index.version) {
      const urls = new Set(index.listNewestFirst().map(({ song }) => song.audioUrl));
      publishedAudio = { version: index.version, urls };
    }
    return publishedAudio.urls.has(getMediaUrl(name));
  }

  return {
    directory: mediaStore.directory,

    createSignedUrl(name) {
      const windowIndex = Math.floor(getCurrentTime().getTime() / 1000 / SIGNATURE_WINDOW_SECONDS);
      const expires = (windowIndex + 2) * SIGNATURE_WINDOW_SECONDS;
      return `${getMediaUrl(name)}?expires=${expires}&signature=${signName(name, expires)}`;
    },

    async getAccess(name, signature) {
      if (!name.endsWith('.m4a') || (await isPublishedAudio(name))) return 'public';
      return isSignatureValid(name, signature) ? 'signed' : 'denied';
    },

    async getWaveform(audioName) {
      if (!(await mediaStore.hasFile(audioName)))
        throw new ApiError('not_found', `Audio file "${audioName}" is missing from MEDIA_DIRECTORY`);
      return waveformCache.forceFetch(audioName);
    },
  };
}
