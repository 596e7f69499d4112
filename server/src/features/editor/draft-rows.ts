import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../db/database.js';
import { type DraftRow, songDrafts } from '../../db/schema/drafts.js';
import { ApiError } from '../../http/api-error.js';
import { createSearchText } from '../../text/search-text.js';
import { createMatchKey } from '../songs/match-key.js';
import type { DraftDetails } from './draft-schemas.js';

type DetailColumns = DraftDetails & Pick<DraftRow, 'searchText' | 'songKey'>;

export function createDetailColumns({
  title = '',
  titleHanzi = '',
  artist = '',
  genre = null,
  credit = '',
}: Partial<DraftDetails>): DetailColumns {
  const searchText = createSearchText([title, titleHanzi, artist]);
  const songKey = createMatchKey({ title: titleHanzi, artist });
  return { title, titleHanzi, artist, genre, credit, searchText, songKey };
}

export function createDraftRow(details: Partial<DraftDetails>, updatedAt: Date): DraftRow {
  return {
    ...createDetailColumns(details),
    id: randomUUID(),
    revision: 1,
    lastEditSessionId: null,
    lines: [],
    audioName: null,
    durationMs: null,
    artworkName: null,
    ambientColor: null,
    conversionSourceName: null,
    conversionLeaseExpiresAt: null,
    conversionErrorCode: null,
    hasUnpublishedChanges: true,
    isEdited: false,
    importDirectoryName: null,
    importAudioHash: null,
    importContentHash: null,
    updatedAt,
  };
}

/** The columns that every change by an editor sets. */
export function createEditColumns(
  updatedAt: Date,
): Pick<DraftRow, 'hasUnpublishedChanges' | 'isEdited' | 'updatedAt'> {
  return { hasUnpublishedChanges: true, isEdited: true, updatedAt };
}

function requireDraftRow([row]: DraftRow[], draftId: string): DraftRow {
  if (!row) throw new ApiError('not_found', `No draft has id "${draftId}"`);
  return row;
}

export async function getDraftRow(queryable: Queryable, draftId: string): Promise<DraftRow> {
  return requireDraftRow(
    await queryable.select().from(songDrafts).where(eq(songDrafts.id, draftId)),
    draftId,
  );
}

export async function lockDraftRow(transaction: Transaction, draftId: string): Promise<DraftRow> {
  const rows = await transaction.select().from(songDrafts).where(eq(songDrafts.id, draftId)).for('update');
  return requireDraftRow(rows, draftId);
}

export async function updateDraftRow(
  queryable: Queryable,
  draftId: string,
  columns: Partial<DraftRow>,
): Promise<void> {
  await queryable.update(songDrafts).set(columns).where(eq(songDrafts.id, draftId));
}

export function assertRevision(row: DraftRow, revision: number): void {
  if (row.revision === revision) return;
  const message = `revision is ${revision}, but the draft is at revision ${row.revision}`;
  throw new ApiError('draft_stale', message, { revision: row.revision });
}
