import { and, asc, eq, inArray, isNotNull, or, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import type { Queryable, Transaction } from '../../db/database.js';
import {
  requestVotes,
  requestWriteLock,
  type SongRequestRow,
  songRequests,
} from '../../db/schema/requests.js';
import type { Page } from '../../http/common-schemas.js';
import { loadPage } from '../../http/load-page.js';
import { listSongMatchKeys, type SongNames } from '../songs/match-key.js';
import type { RequestFields } from './request-schemas.js';

const PAGE_SIZE = 50;

export const isOpenRequest = isNotNull(songRequests.openMatchKey);

export interface RequestWithVotes {
  fields: RequestFields;
  votes: { userId: string; note: string }[];
}

export function countVoters(queryable: Queryable): SQL<number> {
  return queryable.$count(requestVotes, eq(requestVotes.requestId, songRequests.id));
}

/**
 * Serializes all changes to requests and votes. They are rare, and each depends on other users' rows.
 * Call it before locking a user row: the reverse order can deadlock.
 */
export async function lockRequests(transaction: Transaction): Promise<void> {
  await transaction
    .insert(requestWriteLock)
    .values({ id: 1 })
    .onDuplicateKeyUpdate({ set: { id: 1 } });
}

export async function loadVotes(queryable: Queryable, rows: SongRequestRow[]): Promise<RequestWithVotes[]> {
  const allVotes = await queryable
    .select()
    .from(requestVotes)
    .where(
      inArray(
        requestVotes.requestId,
        rows.map(({ id }) => id),
      ),
    )
    .orderBy(asc(requestVotes.sequence));
  const votesByRequestId = groupBy(allVotes, ({ requestId }) => requestId);

  return rows.map(
    ({ id, userId, title, artist, catalogueTrackId, status, rejectReason, songId, createdAt }) => {
      const votes = votesByRequestId[id] ?? [];
      const voters = votes.map((vote) => vote.userId);
      const fields = { id, userId, title, artist, catalogueTrackId, status, rejectReason, songId, voters };
      return { fields: { ...fields, createdAt: createdAt.toISOString() }, votes };
    },
  );
}

/** The cursor is an offset, because vote counts give the queue no stable key. */
export async function loadRequestPage(
  queryable: Queryable,
  cursor: string | undefined,
  selectRows: (limit: number, offset: number) => Promise<SongRequestRow[]>,
): Promise<Page<RequestWithVotes>> {
  const offset = Number(cursor ?? 0);
  const { items, nextCursor } = await loadPage(
    PAGE_SIZE,
    (limit) => selectRows(limit, offset),
    () => offset + PAGE_SIZE,
  );
  return { items: await loadVotes(queryable, items), nextCursor };
}

/** Passes the request to its earliest remaining voter, or deletes it if none remains. Needs `lockRequests`. */
export async function removeVote(transaction: Transaction, requestId: string, userId: string): Promise<void> {
  const matchesRequest = eq(requestVotes.requestId, requestId);
  await transaction.delete(requestVotes).where(and(matchesRequest, eq(requestVotes.userId, userId)));

  const [earliestVote] = await transaction
    .select({ userId: requestVotes.userId, createdAt: requestVotes.createdAt })
    .from(requestVotes)
    .where(matchesRequest)
    .orderBy(asc(requestVotes.sequence))
    .limit(1);
  if (earliestVote)
    await transaction.update(songRequests).set(earliestVote).where(eq(songRequests.id, requestId));
  else await transaction.delete(songRequests).where(eq(songRequests.id, requestId));
}

/** Prepares the deletion of an account, so that requests that others voted for outlive it. */
export async function releaseRequests(transaction: Transaction, userId: string): Promise<void> {
  await lockRequests(transaction);
  const rows = await transaction
    .select({ id: songRequests.id })
    .from(songRequests)
    .where(eq(songRequests.userId, userId));
  for (const { id } of rows) await removeVote(transaction, id, userId);
}

/** Marks as published the open requests that were accepted as `song` or that name it. */
export async function resolveRequests(
  transaction: Transaction,
  song: SongNames & { id: string },
): Promise<void> {
  await lockRequests(transaction);
  await transaction
    .update(songRequests)
    .set({ status: 'published', songId: song.id, openMatchKey: null })
    .where(
      and(
        isOpenRequest,
        or(eq(songRequests.songId, song.id), inArray(songRequests.openMatchKey, listSongMatchKeys(song))),
      ),
    );
}
