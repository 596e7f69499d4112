import { and, desc, eq, isNull, lt, ne, or, type SQL } from 'drizzle-orm';

import { containsText } from '../../db/conditions.js';
import type { Database } from '../../db/database.js';
import { songDrafts } from '../../db/schema/drafts.js';
import { type SongRow, songs } from '../../db/schema/songs.js';
import type { Page } from '../../http/common-schemas.js';
import { loadPage } from '../../http/load-page.js';
import { foldText } from '../../text/fold-text.js';
import { getMediaUrl } from '../media/media-store.js';
import type { Draft, DraftListQuery, DraftSummary } from './draft-schemas.js';

const PAGE_SIZE = 30;

export function toDraftStatus(songStatus: SongRow['status'] | null | undefined): Draft['status'] {
  if (!songStatus) return 'draft';
  return songStatus === 'published' ? 'published' : 'unpublished';
}

function createCursorCondition(cursor: string): SQL | undefined {
  const separatorIndex = cursor.indexOf('_');
  const updatedAt = new Date(Number(cursor.slice(0, separatorIndex)));
  return or(
    lt(songDrafts.updatedAt, updatedAt),
    and(eq(songDrafts.updatedAt, updatedAt), lt(songDrafts.id, cursor.slice(separatorIndex + 1))),
  );
}

/** Lists the most recently changed first. */
export async function listDrafts(
  database: Database,
  { query, status, cursor }: DraftListQuery,
): Promise<Page<DraftSummary>> {
  const { id, title, titleHanzi, artist, artworkName, hasUnpublishedChanges, updatedAt } = songDrafts;
  const conditionByStatus = {
    draft: or(isNull(songs.status), ne(songs.status, 'published')),
    published: eq(songs.status, 'published'),
  };
  const { items, nextCursor } = await loadPage(
    PAGE_SIZE,
    (limit) =>
      database
        .select({
          id,
          title,
          titleHanzi,
          artist,
          artworkName,
          hasUnpublishedChanges,
          updatedAt,
          songStatus: songs.status,
        })
        .from(songDrafts)
        .leftJoin(songs, eq(songs.id, id))
        .where(
          and(
            query ? containsText(songDrafts.searchText, foldText(query)) : undefined,
            status && conditionByStatus[status],
            cursor ? createCursorCondition(cursor) : undefined,
          ),
        )
        .orderBy(desc(updatedAt), desc(id))
        .limit(limit),
    (lastRow) => `${lastRow.updatedAt.getTime()}_${lastRow.id}`,
  );

  return {
    items: items.map(({ songStatus, artworkName, updatedAt, ...row }) => ({
      ...row,
      status: toDraftStatus(songStatus),
      artworkUrl: artworkName && getMediaUrl(artworkName),
      updatedAt: updatedAt.toISOString(),
    })),
    nextCursor,
  };
}
