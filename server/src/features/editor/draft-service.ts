import { eq } from 'drizzle-orm';

import type { Queryable } from '../../db/database.js';
import { type DraftRow, songDrafts } from '../../db/schema/drafts.js';
import { songs } from '../../db/schema/songs.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import type { Page } from '../../http/common-schemas.js';
import type { MediaService } from '../media/media-service.js';
import { getMediaUrl, type MediaStore } from '../media/media-store.js';
import { completeLines } from './draft-lines.js';
import { listDrafts, toDraftStatus } from './draft-list.js';
import {
  assertRevision,
  createDetailColumns,
  createDraftRow,
  createEditColumns,
  getDraftRow,
  lockDraftRow,
  updateDraftRow,
} from './draft-rows.js';
import type { Draft, DraftDetails, DraftListQuery, DraftSave, DraftSummary } from './draft-schemas.js';
import { findDraftProblems } from './draft-validation.js';
import { removeUnusedMedia } from './unused-media.js';

export interface DraftService {
  listDrafts(query: DraftListQuery): Promise<Page<DraftSummary>>;
  /** The id is also that of the song, once published. */
  createDraft(details: Partial<DraftDetails>, queryable?: Queryable): Promise<{ id: string }>;
  getDraft(draftId: string): Promise<Draft>;
  /** Replaces the details and lines. Throws `draft_stale` if someone else has saved since `save.revision`. */
  saveDraft(draftId: string, save: DraftSave): Promise<Draft>;
  deleteDraft(draftId: string): Promise<void>;
}

interface DraftServiceOptions extends Pick<Dependencies, 'database' | 'annotator' | 'getCurrentTime'> {
  mediaService: MediaService;
  mediaStore: MediaStore;
}

function assertSaveIsCurrent(row: DraftRow, { revision, editSessionId }: DraftSave): void {
  const isOwnLastSave = editSessionId === row.lastEditSessionId && revision < row.revision;
  if (!isOwnLastSave) assertRevision(row, revision);
}

async function getStatus(queryable: Queryable, draftId: string): Promise<Draft['status']> {
  const [song] = await queryable.select({ status: songs.status }).from(songs).where(eq(songs.id, draftId));
  return toDraftStatus(song?.status);
}

export function createDraftService({
  database,
  annotator,
  getCurrentTime,
  mediaService,
  mediaStore,
}: DraftServiceOptions): DraftService {
  async function toDraft(row: DraftRow): Promise<Draft> {
    return {
      id: row.id,
      revision: row.revision,
      status: await getStatus(database, row.id),
      hasUnpublishedChanges: row.hasUnpublishedChanges,
      title: row.title,
      titleHanzi: row.titleHanzi,
      artist: row.artist,
      genre: row.genre,
      credit: row.credit,
      lines: row.lines,
      audioUrl: row.audioName && mediaService.createSignedUrl(row.audioName),
      durationMs: row.durationMs,
      isConverting: row.conversionSourceName !== null,
      conversionErrorCode: row.conversionErrorCode,
      artworkUrl: row.artworkName && getMediaUrl(row.artworkName),
      ambientColor: row.ambientColor,
      problems: findDraftProblems(row),
      updatedAt: row.updatedAt.toISOString(),
    };
  }

  return {
    listDrafts: (query) => listDrafts(database, query),

    async createDraft(details, queryable = database) {
      const row = createDraftRow(details, getCurrentTime());
      await queryable.insert(songDrafts).values(row);
      return { id: row.id };
    },

    getDraft: async (draftId) => toDraft(await getDraftRow(database, draftId)),

    async saveDraft(draftId, save) {
      const savedRow = await getDraftRow(database, draftId);
      assertSaveIsCurrent(savedRow, save);
      // Annotation can take seconds on first use, so it runs before the row is locked.
      const lines = await completeLines({ database, annotator }, save.lines, savedRow.lines);
      const newRow = await database.transaction(async (transaction) => {
        const row = await lockDraftRow(transaction, draftId);
        assertSaveIsCurrent(row, save);
        const columns = {
          ...createDetailColumns(save),
          ...createEditColumns(getCurrentTime()),
          lines,
          revision: row.revision + 1,
          lastEditSessionId: save.editSessionId ?? null,
        };
        await updateDraftRow(transaction, draftId, columns);
        return { ...row, ...columns };
      });
      return toDraft(newRow);
    },

    async deleteDraft(draftId) {
      const row = await database.transaction(async (transaction) => {
        const lockedRow = await lockDraftRow(transaction, draftId);
        if ((await getStatus(transaction, draftId)) !== 'draft') {
          throw new ApiError(
            'conflict',
            `Song "${draftId}" has been published, so it can only be unpublished`,
          );
        }
        await transaction.delete(songDrafts).where(eq(songDrafts.id, draftId));
        return lockedRow;
      });
      await removeUnusedMedia(database, mediaStore, [row.audioName, row.artworkName]);
    },
  };
}
