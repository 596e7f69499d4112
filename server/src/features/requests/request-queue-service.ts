import { asc, desc, eq } from 'drizzle-orm';

import type { Transaction } from '../../db/database.js';
import { songDrafts } from '../../db/schema/drafts.js';
import { type SongRequestRow, songRequests } from '../../db/schema/requests.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import type { Page } from '../../http/common-schemas.js';
import { hasHanzi } from '../../text/hanzi.js';
import type { DraftService } from '../editor/draft-service.js';
import {
  countVoters,
  isOpenRequest,
  loadRequestPage,
  loadVotes,
  lockRequests,
  type RequestWithVotes,
} from './request-records.js';
import type { QueuedRequest } from './request-schemas.js';

export interface RequestQueueService {
  listOpenRequests(cursor: string | undefined): Promise<Page<QueuedRequest>>;
  acceptRequest(requestId: string): Promise<QueuedRequest>;
  rejectRequest(requestId: string, reason: string): Promise<QueuedRequest>;
}

interface RequestQueueServiceOptions extends Pick<Dependencies, 'database'> {
  draftService: DraftService;
}

function toQueuedRequest({ fields, votes }: RequestWithVotes): QueuedRequest {
  return { ...fields, notes: votes.map(({ note }) => note).filter(Boolean) };
}

export function createRequestQueueService({
  database,
  draftService,
}: RequestQueueServiceOptions): RequestQueueService {
  function changeOpenRequest(
    requestId: string,
    createChange: (row: SongRequestRow, transaction: Transaction) => Promise<Partial<SongRequestRow>>,
  ): Promise<QueuedRequest> {
    return database.transaction(async (transaction) => {
      await lockRequests(transaction);
      const [row] = await transaction.select().from(songRequests).where(eq(songRequests.id, requestId));
      if (!row) throw new ApiError('not_found', `No request has id "${requestId}"`);
      if (!row.openMatchKey)
        throw new ApiError('conflict', `Request "${requestId}" is already ${row.status}`);

      const change = await createChange(row, transaction);
      await transaction.update(songRequests).set(change).where(eq(songRequests.id, requestId));
      const [request] = await loadVotes(transaction, [{ ...row, ...change }]);
      return toQueuedRequest(request!);
    });
  }

  async function findOrCreateDraftId(
    { songId, title, artist }: SongRequestRow,
    transaction: Transaction,
  ): Promise<string> {
    if (songId && (await transaction.$count(songDrafts, eq(songDrafts.id, songId))) > 0) return songId;

    const titleHanzi = hasHanzi(title) ? title : undefined;
    return (await draftService.createDraft({ title, titleHanzi, artist }, transaction)).id;
  }

  return {
    async listOpenRequests(cursor) {
      const { items, nextCursor } = await loadRequestPage(database, cursor, (limit, offset) =>
        database
          .select()
          .from(songRequests)
          .where(isOpenRequest)
          .orderBy(desc(countVoters(database)), asc(songRequests.createdAt), asc(songRequests.id))
          .limit(limit)
          .offset(offset),
      );
      return { items: items.map(toQueuedRequest), nextCursor };
    },

    acceptRequest: (requestId) =>
      changeOpenRequest(requestId, async (row, transaction) => ({
        status: 'accepted',
        songId: await findOrCreateDraftId(row, transaction),
      })),

    rejectRequest: (requestId, reason) =>
      changeOpenRequest(requestId, () =>
        Promise.resolve({ status: 'rejected', rejectReason: reason, songId: null, openMatchKey: null }),
      ),
  };
}
