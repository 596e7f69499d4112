import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/database.js';
import { requestVotes, songRequests } from '../../db/schema/requests.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import type { Page } from '../../http/common-schemas.js';
import type { Catalogue } from '../songs/catalogue.js';
import type { CatalogueIndex } from '../songs/catalogue-index.js';
import { findMatches } from './request-matches.js';
import {
  loadRequestPage,
  loadVotes,
  lockRequests,
  removeVote,
  type RequestWithVotes,
} from './request-records.js';
import type {
  MatchQuery,
  NewRequest,
  RequestMatch,
  RequestPage,
  RequestResult,
  SongRequest,
} from './request-schemas.js';
import { countOpenRequests, submitRequest } from './request-submission.js';

/** A learner's requests are those that they made or voted for. */
export interface RequestService {
  listMatches(query: MatchQuery): Promise<Page<RequestMatch>>;
  listRequests(userId: string, cursor: string | undefined): Promise<RequestPage>;
  getRequest(userId: string, requestId: string): Promise<SongRequest>;
  createRequest(userId: string, newRequest: NewRequest): Promise<RequestResult>;
  updateNote(userId: string, requestId: string, note: string): Promise<SongRequest>;
  withdrawRequest(userId: string, requestId: string): Promise<void>;
}

interface RequestServiceOptions extends Pick<Dependencies, 'database' | 'getCurrentTime'> {
  catalogue: Catalogue;
}

function matchVote(userId: string, requestId: string): SQL | undefined {
  return and(eq(requestVotes.userId, userId), eq(requestVotes.requestId, requestId));
}

function toSongRequest(
  { fields, votes }: RequestWithVotes,
  userId: string,
  index: CatalogueIndex,
): SongRequest {
  // An accepted request holds the id of a draft, which learners must not see.
  const songId = fields.status === 'published' ? fields.songId : null;
  return {
    ...fields,
    songId,
    song: songId ? index.findEntry(songId)?.song : undefined,
    note: votes.find((vote) => vote.userId === userId)?.note ?? '',
  };
}

async function loadOwnRequest(
  queryable: Queryable,
  userId: string,
  requestId: string,
): Promise<RequestWithVotes> {
  const rows = await queryable.select().from(songRequests).where(eq(songRequests.id, requestId));
  const [request] = await loadVotes(queryable, rows);
  if (!request?.fields.voters.includes(userId)) {
    throw new ApiError('not_found', `The user has no request with id "${requestId}"`);
  }
  return request;
}

export function createRequestService({
  database,
  getCurrentTime,
  catalogue,
}: RequestServiceOptions): RequestService {
  async function getRequest(userId: string, requestId: string): Promise<SongRequest> {
    return toSongRequest(
      await loadOwnRequest(database, userId, requestId),
      userId,
      await catalogue.getIndex(),
    );
  }

  return {
    getRequest,

    async listMatches(query) {
      const entries = (await catalogue.getIndex()).listNewestFirst();
      return { items: await findMatches(database, entries, query), nextCursor: null };
    },

    async listRequests(userId, cursor) {
      const { items, nextCursor } = await loadRequestPage(database, cursor, (limit, offset) =>
        database
          .select(getTableColumns(songRequests))
          .from(requestVotes)
          .innerJoin(songRequests, eq(songRequests.id, requestVotes.requestId))
          .where(eq(requestVotes.userId, userId))
          .orderBy(desc(requestVotes.sequence))
          .limit(limit)
          .offset(offset),
      );
      const index = await catalogue.getIndex();
      return {
        items: items.map((request) => toSongRequest(request, userId, index)),
        nextCursor,
        openCount: await countOpenRequests(database, userId),
      };
    },

    async createRequest(userId, newRequest) {
      const { id, outcome } = await database.transaction((transaction) =>
        submitRequest(transaction, userId, newRequest, getCurrentTime()),
      );
      return { ...(await getRequest(userId, id)), outcome };
    },

    async updateNote(userId, requestId, note) {
      await database.update(requestVotes).set({ note }).where(matchVote(userId, requestId));
      return getRequest(userId, requestId);
    },

    async withdrawRequest(userId, requestId) {
      await database.transaction(async (transaction) => {
        await lockRequests(transaction);
        await loadOwnRequest(transaction, userId, requestId);
        await removeVote(transaction, requestId, userId);
      });
    },
  };
}
