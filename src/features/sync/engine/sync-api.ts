import type { callApi } from '@/lib/api/client';
import { limits } from '@/lib/api/limits.generated';
import type { Song } from '@/lib/api/types';

import { chunkArray } from './chunk-array';
import type { Edit, RejectionCode, SyncApi, WordReference } from './sync-types';

type CallApi = typeof callApi;

/** Refusals that repeating the request cannot change. Any other failure, such as a proxy's error page, is retried. */
const REJECTION_CODES: RejectionCode[] = [
  'invalid_request',
  'not_found',
  'payload_too_large',
  'vocab_limit_reached',
  'playlist_limit_reached',
];

function getReference({ wordId, sourceSongId, sourceLineId }: WordReference): WordReference {
  return { wordId, sourceSongId, sourceLineId };
}

function sendEdit(
  call: CallApi,
  edit: Edit,
  mutation: { mutationId: string; updatedAt: string },
): Promise<unknown> {
  switch (edit.type) {
    case 'saveWords': {
      const body = { words: edit.snapshots.map(getReference), ...mutation };
      return call((api) => api.POST('/vocab/batch', { body }));
    }
    case 'writeEntry': {
      const { wordId: id, dueAt, intervalDays, ease, firstReviewedAt } = edit.entry;
      const body = { dueAt, intervalDays, ease, firstReviewedAt, ...mutation };
      return call((api) => api.PATCH('/vocab/{id}', { params: { path: { id } }, body }));
    }
    case 'deleteWord': {
      const params = { path: { id: edit.wordId }, query: mutation };
      return call((api) => api.DELETE('/vocab/{id}', { params }));
    }
    case 'recordLookup': {
      const body = { ...edit.reference, songSessionId: edit.songSessionId, lookedUpAt: mutation.updatedAt };
      return call((api) => api.POST('/lookups', { body }));
    }
    case 'createPlaylist':
      return call((api) => api.POST('/playlists', { body: { ...edit.playlist, ...mutation } }));
    case 'updatePlaylist': {
      const { id, ...content } = edit.playlist;
      const body = { ...content, ...mutation };
      return call((api) => api.PATCH('/playlists/{id}', { params: { path: { id } }, body }));
    }
    case 'deletePlaylist': {
      const params = { path: { id: edit.playlistId }, query: mutation };
      return call((api) => api.DELETE('/playlists/{id}', { params }));
    }
    case 'updateSettings':
      return call((api) => api.PATCH('/settings', { body: { ...edit.settings, ...mutation } }));
  }
}

export function createSyncApi(call: CallApi): SyncApi {
  return {
    async sendMutation(mutationId, edit, updatedAt) {
      try {
        await sendEdit(call, edit, { mutationId, updatedAt });
        return null;
      } catch (error) {
        const { code } = error as { code: RejectionCode };
        const isDelete = edit.type === 'deleteWord' || edit.type === 'deletePlaylist';
        // Losing to a newer delete, and deleting what never existed, are not failures.
        if (code === 'record_deleted' || (code === 'not_found' && isDelete)) return null;
        if (REJECTION_CODES.includes(code)) return code;
        throw error;
      }
    },

    fetchChanges: (cursor) =>
      call((api) => api.GET('/sync/changes', { params: { query: { cursor: cursor ?? undefined } } })),

    async fetchPublishedSongs(songIds) {
      const songs: Song[] = [];
      for (const ids of chunkArray(songIds, limits.songIdsPerRequest)) {
        const page = await call((api) => api.GET('/songs', { params: { query: { ids: ids.join(',') } } }));
        songs.push(...page.items);
      }
      return songs;
    },
  };
}
