import { and, count, eq, getTableColumns, gt, inArray, isNull, max, or, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { mapValues, sumBy } from 'es-toolkit';

import type { Queryable } from '../../db/database.js';
import { lookups, vocabEntries, type VocabEntryRow } from '../../db/schema/sync.js';
import { ApiError } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import type { MutationContext } from '../mutations/run-mutation.js';
import type { EntryState } from './vocab-conflict-rules.js';
import type { VocabEntry } from './vocab-schemas.js';

const insertedValues = mapValues(
  getTableColumns(vocabEntries),
  (_column, key) => sql`values(${sql.identifier(toSnakeCase(key))})`,
);

export interface EntryChange {
  previous: EntryState | undefined;
  next: EntryState;
}

export function toVocabEntry(row: VocabEntryRow): VocabEntry {
  return {
    id: row.wordId,
    userId: row.userId,
    wordId: row.wordId,
    word: row.word,
    sourceSongId: row.sourceSongId,
    sourceLineId: row.sourceLineId,
    sourceSong: row.sourceSong,
    sourceLine: row.sourceLine,
    origin: row.origin,
    lookupCount: row.lookupCount,
    dueAt: row.dueAt.toISOString(),
    intervalDays: row.intervalDays,
    ease: row.ease,
    firstReviewedAt: row.firstReviewedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

/** Includes tombstones. */
export function findEntryRows(
  queryable: Queryable,
  userId: string,
  wordIds: string[],
): Promise<VocabEntryRow[]> {
  return queryable
    .select()
    .from(vocabEntries)
    .where(and(eq(vocabEntries.userId, userId), inArray(vocabEntries.wordId, wordIds)));
}

/** Counts each word's lookups since its last delete. A word without any is omitted. */
export function countLookups(
  queryable: Queryable,
  userId: string,
  wordIds: string[],
): Promise<{ wordId: string; count: number; lastAt: Date | null }[]> {
  return queryable
    .select({ wordId: lookups.wordId, count: count(), lastAt: max(lookups.lookedUpAt) })
    .from(lookups)
    .leftJoin(
      vocabEntries,
      and(eq(vocabEntries.userId, lookups.userId), eq(vocabEntries.wordId, lookups.wordId)),
    )
    .where(
      and(
        eq(lookups.userId, userId),
        inArray(lookups.wordId, wordIds),
        or(isNull(vocabEntries.lastDeletedAt), gt(lookups.lookedUpAt, vocabEntries.lastDeletedAt)),
      ),
    )
    .groupBy(lookups.wordId);
}

export function isSaved(entry: EntryState | undefined): entry is EntryState {
  return entry !== undefined && !entry.isDeleted;
}

/** Writes the changed entries in one statement and enforces the limit on saved words. */
export async function writeEntries(context: MutationContext, changes: EntryChange[]): Promise<void> {
  const addedCount = sumBy(
    changes,
    ({ previous, next }) => Number(isSaved(next)) - Number(isSaved(previous)),
  );
  context.savedWordCount += addedCount;
  if (addedCount > 0 && context.savedWordCount > limits.savedWords) {
    throw new ApiError('vocab_limit_reached', `A user can save at most ${limits.savedWords} words`);
  }
  const rows = changes
    .filter(({ previous, next }) => previous !== next)
    .map(({ next }) => ({ ...next, userId: context.userId, sequence: context.allocateSequence() }));
  if (rows.length === 0) return;
  await context.transaction.insert(vocabEntries).values(rows).onDuplicateKeyUpdate({ set: insertedValues });
}
