import { basename } from 'node:path';

import { eq } from 'drizzle-orm';

import type { Transaction } from '../../db/database.js';
import { getDatabaseErrorCode } from '../../db/database-errors.js';
import type { DraftRow } from '../../db/schema/drafts.js';
import { songs } from '../../db/schema/songs.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import type { Word } from '../dictionary/word-schemas.js';
import type { WordService } from '../dictionary/word-service.js';
import type { MediaService } from '../media/media-service.js';
import { getMediaUrl, type MediaStore } from '../media/media-store.js';
import type { SongContent, SongPublisher } from '../songs/song-publisher.js';
import { toLyricLine } from '../songs/song-rows.js';
import { type LyricLine, type Song, timedTokenSchema } from '../songs/song-schemas.js';
import { listLineWords } from './draft-lines.js';
import {
  assertRevision,
  createEditColumns,
  getDraftRow,
  lockDraftRow,
  updateDraftRow,
} from './draft-rows.js';
import type { DraftProblem } from './draft-schemas.js';
import { describeProblem, findDraftProblems, resolveLineTimes } from './draft-validation.js';
import { applyWordTimes } from './token-times.js';
import { removeUnusedMedia } from './unused-media.js';

const DESCRIBED_PROBLEM_COUNT = 5;
const PREVIEW_AMBIENT_COLOR = '#808080';

export interface DraftPublisher {
  /** Returns the draft's timed lines as learners would receive them. It needs audio, and nothing else. */
  previewDraft(draftId: string): Promise<{ song: Song; lines: LyricLine[]; words: Word[] }>;
  publishDraft(draftId: string, revision: number): Promise<void>;
  unpublishDraft(draftId: string): Promise<void>;
}

interface DraftPublisherOptions extends Pick<Dependencies, 'database' | 'getCurrentTime'> {
  mediaService: MediaService;
  mediaStore: MediaStore;
  songPublisher: SongPublisher;
  wordService: WordService;
}

function assertNoProblems(problems: DraftProblem[]): void {
  if (problems.length === 0) return;
  const descriptions = problems.slice(0, DESCRIBED_PROBLEM_COUNT).map(describeProblem);
  if (problems.length > descriptions.length)
    descriptions.push(`and ${problems.length - descriptions.length} more`);
  throw new ApiError('draft_invalid', descriptions.join('; '), { problems });
}

/** The defaults apply only to previews, because publishing requires every field. */
function toSongContent(row: DraftRow): SongContent {
  const durationMs = row.durationMs ?? 0;
  return {
    id: row.id,
    title: row.title,
    titleHanzi: row.titleHanzi,
    artist: row.artist,
    genre: row.genre ?? 'ballad',
    credit: row.credit || null,
    audioUrl: row.audioName ? getMediaUrl(row.audioName) : '',
    artworkUrl: row.artworkName ? getMediaUrl(row.artworkName) : '',
    ambientColor: row.ambientColor ?? PREVIEW_AMBIENT_COLOR,
    durationMs,
    lines: resolveLineTimes(row.lines, durationMs).map((line) => ({
      id: line.id,
      startMs: line.startMs,
      endMs: line.endMs,
      hanzi: line.hanzi,
      translationEn: line.translationEn,
      translationEs: line.translationEs || null,
      tokens: applyWordTimes(line).map((token) => timedTokenSchema.parse(token)),
    })),
  };
}

/** Validates `row` and publishes it. `storeDraft` commits or rolls back together with the song. */
export async function publishDraftRow(
  songPublisher: SongPublisher,
  row: DraftRow,
  storeDraft: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  assertNoProblems(findDraftProblems(row));
  await songPublisher.publishSong(toSongContent(row), storeDraft).catch((error: unknown) => {
    if (getDatabaseErrorCode(error) !== 'ER_DUP_ENTRY') throw error;
    throw new ApiError('conflict', `A line id of song "${row.id}" already belongs to another song`);
  });
}

export function createDraftPublisher({
  database,
  getCurrentTime,
  mediaService,
  mediaStore,
  songPublisher,
  wordService,
}: DraftPublisherOptions): DraftPublisher {
  /** A file that is missing from the media directory counts as never uploaded. */
  async function omitMissingMedia(row: DraftRow): Promise<DraftRow> {
    const findFile = async (name: string | null): Promise<string | null> =>
      name && (await mediaStore.hasFile(name)) ? name : null;
    return { ...row, audioName: await findFile(row.audioName), artworkName: await findFile(row.artworkName) };
  }

  return {
    async previewDraft(draftId) {
      const row = await getDraftRow(database, draftId);
      if (!row.audioName) {
        const problems = findDraftProblems(row).filter(({ field }) => field === 'audio');
        throw new ApiError('draft_invalid', 'A preview needs audio', { problems });
      }
      const content = { ...toSongContent(row), audioUrl: mediaService.createSignedUrl(row.audioName) };
      const lines = content.lines
        .toSorted((left, right) => left.startMs - right.startMs)
        .map((line, index) => toLyricLine({ ...line, songId: draftId, index }));
      return {
        song: await songPublisher.previewSong(content),
        lines,
        words: await listLineWords(wordService, row.lines),
      };
    },

    async publishDraft(draftId, revision) {
      const row = await getDraftRow(database, draftId);
      assertRevision(row, revision);
      const [previousSong] = await database
        .select({ audioUrl: songs.audioUrl })
        .from(songs)
        .where(eq(songs.id, draftId));

      await publishDraftRow(songPublisher, await omitMissingMedia(row), async (transaction) => {
        const lockedRow = await lockDraftRow(transaction, draftId);
        assertRevision(lockedRow, revision);
        if (lockedRow.audioName !== row.audioName || lockedRow.artworkName !== row.artworkName) {
          throw new ApiError('draft_stale', 'The audio or artwork changed during publishing', { revision });
        }
        await updateDraftRow(transaction, draftId, {
          hasUnpublishedChanges: false,
          updatedAt: getCurrentTime(),
        });
      });
      // The previous artwork stays, because saved words show it.
      if (previousSong) await removeUnusedMedia(database, mediaStore, [basename(previousSong.audioUrl)]);
    },

    async unpublishDraft(draftId) {
      await getDraftRow(database, draftId);
      await songPublisher.unpublishSong(draftId);
      await updateDraftRow(database, draftId, createEditColumns(getCurrentTime()));
    },
  };
}
