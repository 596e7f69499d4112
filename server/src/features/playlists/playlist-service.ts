import { randomUUID } from 'node:crypto';

import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { difference, sortBy } from 'es-toolkit';

import type { Queryable } from '../../db/database.js';
import { songs } from '../../db/schema/songs.js';
import { type PlaylistRow, playlists } from '../../db/schema/sync.js';
import { ApiError } from '../../http/api-error.js';
import type { Page } from '../../http/common-schemas.js';
import { limits } from '../../limits.js';
import { isNewestEdit, resolveEditTime } from '../mutations/edit-time.js';
import type { Mutation } from '../mutations/mutation-schemas.js';
import { type MutationContext, runMutation, type SyncDependencies } from '../mutations/run-mutation.js';
import type { Playlist, PlaylistCreation, PlaylistUpdate } from './playlist-schemas.js';

export interface PlaylistService {
  listPlaylists(userId: string): Promise<Page<Playlist>>;
  getPlaylist(userId: string, id: string): Promise<Playlist>;
  createPlaylist(userId: string, creation: PlaylistCreation): Promise<Playlist>;
  updatePlaylist(userId: string, id: string, update: PlaylistUpdate): Promise<Playlist>;
  deletePlaylist(userId: string, id: string, mutation: Mutation): Promise<void>;
}

type PlaylistContent = Pick<PlaylistRow, 'id' | 'name' | 'songIds' | 'isDeleted'>;

export function toPlaylist({ id, userId, name, songIds, createdAt, updatedAt }: PlaylistRow): Playlist {
  return {
    id,
    userId,
    name,
    songIds,
    createdAt: createdAt.toISOString(),
    updatedAt: updatedAt.toISOString(),
  };
}

function matchLivePlaylists(userId: string): SQL | undefined {
  return and(eq(playlists.userId, userId), eq(playlists.isDeleted, false));
}

async function findRow(queryable: Queryable, userId: string, id: string): Promise<PlaylistRow | undefined> {
  const [row] = await queryable
    .select()
    .from(playlists)
    .where(and(eq(playlists.userId, userId), eq(playlists.id, id)));
  return row;
}

function createNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `The user has no playlist with id "${id}"`);
}

async function assertSongsExist(queryable: Queryable, songIds: string[]): Promise<void> {
  if (songIds.length === 0) return;
  const rows = await queryable.select({ id: songs.id }).from(songs).where(inArray(songs.id, songIds));
  const [unknownId] = difference(
    songIds,
    rows.map((row) => row.id),
  );
  if (unknownId) throw new ApiError('invalid_request', `body.songIds: no song has id "${unknownId}"`);
}

async function writeIfNewest(
  context: MutationContext,
  storedRow: PlaylistRow | undefined,
  content: PlaylistContent,
  requestedAt: string | undefined,
): Promise<void> {
  const { transaction, userId, now } = context;
  const updatedAt = resolveEditTime(requestedAt, now, storedRow?.updatedAt);
  if (!isNewestEdit(updatedAt, storedRow?.updatedAt)) return;

  await assertSongsExist(transaction, difference(content.songIds, storedRow?.songIds ?? []));
  const isAdded = !content.isDeleted && (!storedRow || storedRow.isDeleted);
  if (isAdded && (await transaction.$count(playlists, matchLivePlaylists(userId))) >= limits.playlists) {
    throw new ApiError('playlist_limit_reached', `A user can have at most ${limits.playlists} playlists`);
  }
  const { id, name, songIds, isDeleted } = content;
  const fields = { name, songIds, isDeleted, updatedAt, sequence: context.allocateSequence() };
  await transaction
    .insert(playlists)
    .values({ userId, id, createdAt: updatedAt, ...fields })
    .onDuplicateKeyUpdate({ set: fields });
}

export function createPlaylistService(dependencies: SyncDependencies): PlaylistService {
  const { database } = dependencies;

  async function getEditedPlaylist(userId: string, id: string): Promise<Playlist> {
    const row = await findRow(database, userId, id);
    if (!row) throw createNotFoundError(id);
    if (row.isDeleted) throw new ApiError('record_deleted', `A newer edit deleted playlist "${id}"`);
    return toPlaylist(row);
  }

  return {
    async listPlaylists(userId) {
      const rows = await database.select().from(playlists).where(matchLivePlaylists(userId));
      return {
        items: sortBy(rows, [({ createdAt }) => createdAt.getTime()]).map(toPlaylist),
        nextCursor: null,
      };
    },

    async getPlaylist(userId, id) {
      const row = await findRow(database, userId, id);
      if (!row || row.isDeleted) throw createNotFoundError(id);
      return toPlaylist(row);
    },

    async createPlaylist(userId, { name, songIds = [], mutationId, updatedAt, ...creation }) {
      // With mutationId as the default, a retried request finds the playlist that it created.
      const id = creation.id ?? mutationId ?? randomUUID();
      await runMutation(dependencies, { userId, mutationId }, async (context) => {
        const row = await findRow(context.transaction, userId, id);
        await writeIfNewest(context, row, { id, name, songIds, isDeleted: false }, updatedAt);
      });
      return getEditedPlaylist(userId, id);
    },

    async updatePlaylist(userId, id, { mutationId, updatedAt, ...changes }) {
      await runMutation(dependencies, { userId, mutationId }, async (context) => {
        const row = await findRow(context.transaction, userId, id);
        // Only a timestamped edit competes with a delete.
        if (!row || (row.isDeleted && updatedAt === undefined)) throw createNotFoundError(id);
        await writeIfNewest(context, row, { ...row, ...changes, isDeleted: false }, updatedAt);
      });
      return getEditedPlaylist(userId, id);
    },

    deletePlaylist: (userId, id, { mutationId, updatedAt }) =>
      runMutation(dependencies, { userId, mutationId }, async (context) => {
        const row = await findRow(context.transaction, userId, id);
        if (!row) throw createNotFoundError(id);
        await writeIfNewest(context, row, { ...row, isDeleted: true }, updatedAt);
      }),
  };
}
