import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import { containsText } from '../../db/conditions.js';
import type { Queryable, Transaction } from '../../db/database.js';
import { catalogueTracks, requestVotes, songRequests } from '../../db/schema/requests.js';
import { songs } from '../../db/schema/songs.js';
import { ApiError } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import { foldText } from '../../text/fold-text.js';
import { lockUser } from '../account/user-records.js';
import { createMatchKey, listSongMatchKeys } from '../songs/match-key.js';
import { isOpenRequest, lockRequests } from './request-records.js';
import type { NewRequest, RequestResult, Track } from './request-schemas.js';

type ResolvedTrack = Track & { catalogueTrackId: string | null };

export function countOpenRequests(queryable: Queryable, userId: string): Promise<number> {
  return queryable.$count(songRequests, and(eq(songRequests.userId, userId), isOpenRequest));
}

async function resolveTrack(transaction: Transaction, newRequest: NewRequest): Promise<ResolvedTrack> {
  const { title, artist, catalogueTrackId } = newRequest;
  const [track] = await transaction
    .select({
      title: catalogueTracks.title,
      artist: catalogueTracks.artist,
      catalogueTrackId: catalogueTracks.id,
    })
    .from(catalogueTracks)
    .where(eq(catalogueTracks.id, catalogueTrackId ?? createMatchKey(newRequest)));
  if (catalogueTrackId && !track) {
    throw new ApiError('invalid_request', `No track has catalogueTrackId "${catalogueTrackId}"`);
  }
  return track ?? { title, artist, catalogueTrackId: null };
}

/** Reads the table, because the in-memory catalogue can lag behind a song that was just published. */
async function findPublishedSongId(transaction: Transaction, track: Track): Promise<string | null> {
  const candidates = await transaction
    .select({ id: songs.id, title: songs.title, titleHanzi: songs.titleHanzi, artist: songs.artist })
    .from(songs)
    .where(and(eq(songs.status, 'published'), containsText(songs.headingSearchText, foldText(track.title))));
  const matchKey = createMatchKey(track);
  return candidates.find((song) => listSongMatchKeys(song).includes(matchKey))?.id ?? null;
}

async function insertRequest(
  transaction: Transaction,
  request: ResolvedTrack & { userId: string; songId: string | null; createdAt: Date },
): Promise<string> {
  const isOpen = request.songId === null;
  if (isOpen && (await countOpenRequests(transaction, request.userId)) >= limits.openRequests) {
    throw new ApiError(
      'request_limit_reached',
      `A user may have at most ${limits.openRequests} open requests`,
    );
  }

  const id = randomUUID();
  await transaction.insert(songRequests).values({
    ...request,
    id,
    titleSearchText: foldText(request.title),
    artistSearchText: foldText(request.artist),
    status: isOpen ? 'pending' : 'published',
    openMatchKey: isOpen ? createMatchKey(request) : null,
  });
  return id;
}

/** Creates a request, or adds the user's vote to the one that already names the same song. */
export async function submitRequest(
  transaction: Transaction,
  userId: string,
  newRequest: NewRequest,
  createdAt: Date,
): Promise<Pick<RequestResult, 'id' | 'outcome'>> {
  await lockRequests(transaction);
  await lockUser(transaction, userId);
  const track = await resolveTrack(transaction, newRequest);
  const songId = await findPublishedSongId(transaction, track);

  const [existing] = await transaction
    .select({ id: songRequests.id, ownVote: requestVotes.sequence })
    .from(songRequests)
    .leftJoin(requestVotes, and(eq(requestVotes.requestId, songRequests.id), eq(requestVotes.userId, userId)))
    .where(
      songId
        ? and(
            eq(songRequests.songId, songId),
            eq(songRequests.status, 'published'),
            eq(requestVotes.userId, userId),
          )
        : eq(songRequests.openMatchKey, createMatchKey(track)),
    );
  const id = existing?.id ?? (await insertRequest(transaction, { ...track, userId, songId, createdAt }));

  const { note = '' } = newRequest;
  await transaction
    .insert(requestVotes)
    .values({ requestId: id, userId, note, createdAt })
    .onDuplicateKeyUpdate({ set: note ? { note } : { userId } });

  if (songId) return { id, outcome: 'already_published' };
  if (!existing) return { id, outcome: 'created' };
  return { id, outcome: existing.ownVote ? 'already_requested' : 'voted' };
}
