import { and, eq, gt } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import { vocabEntries } from '../../db/schema/sync.js';
import { ApiError } from '../../http/api-error.js';
import type { Page } from '../../http/common-schemas.js';
import { loadPage } from '../../http/load-page.js';
import { resolveEditTime } from '../mutations/edit-time.js';
import type { Mutation } from '../mutations/mutation-schemas.js';
import { runMutation, type SyncDependencies } from '../mutations/run-mutation.js';
import { createEntrySnapshots } from './entry-snapshots.js';
import { applyDelete, applySave, applySchedule, type Schedule } from './vocab-conflict-rules.js';
import { countLookups, findEntryRows, toVocabEntry, writeEntries } from './vocab-records.js';
import type { ScheduleUpdate, VocabEntry, VocabQuery, WordBatchSave, WordSave } from './vocab-schemas.js';

export interface VocabService {
  listEntries(userId: string, query: VocabQuery): Promise<Page<VocabEntry>>;
  getEntry(userId: string, wordId: string): Promise<VocabEntry>;
  saveWord(userId: string, save: WordSave): Promise<VocabEntry>;
  saveWords(userId: string, batch: WordBatchSave): Promise<void>;
  updateSchedule(userId: string, wordId: string, update: ScheduleUpdate): Promise<VocabEntry>;
  deleteEntry(userId: string, wordId: string, mutation: Mutation): Promise<void>;
}

function createNotFoundError(wordId: string): ApiError {
  return new ApiError('not_found', `The user has no vocabulary entry with id "${wordId}"`);
}

function parseSchedule({ dueAt, intervalDays, ease, firstReviewedAt }: ScheduleUpdate): Partial<Schedule> {
  return {
    ...(dueAt !== undefined && { dueAt: new Date(dueAt) }),
    ...(intervalDays !== undefined && { intervalDays }),
    ...(ease !== undefined && { ease }),
    ...(firstReviewedAt !== undefined && {
      firstReviewedAt: firstReviewedAt === null ? null : new Date(firstReviewedAt),
    }),
  };
}

export function createVocabService(dependencies: SyncDependencies): VocabService {
  const { database } = dependencies;

  async function getEditedEntry(userId: string, wordId: string): Promise<VocabEntry> {
    const [row] = await findEntryRows(database, userId, [wordId]);
    if (!row) throw createNotFoundError(wordId);
    if (row.isDeleted) throw new ApiError('record_deleted', `A newer edit deleted entry "${wordId}"`);
    return toVocabEntry(row);
  }

  function saveWords(userId: string, { words, mutationId, updatedAt }: WordBatchSave): Promise<void> {
    return runMutation(dependencies, { userId, mutationId }, async (context) => {
      const { transaction, now } = context;
      const references = uniqBy(words, (word) => word.wordId);
      const wordIds = references.map((reference) => reference.wordId);
      const snapshots = await createEntrySnapshots(transaction, references);
      const rows = await findEntryRows(transaction, userId, wordIds);
      const lookupTotals = await countLookups(transaction, userId, wordIds);

      const changes = snapshots.map((snapshot) => {
        const previous = rows.find((row) => row.wordId === snapshot.wordId);
        const lookupCount = lookupTotals.find((total) => total.wordId === snapshot.wordId)?.count ?? 0;
        const editTime = resolveEditTime(updatedAt, now, previous?.updatedAt);
        return {
          previous,
          next: applySave(previous, { ...snapshot, origin: 'manual', lookupCount }, editTime),
        };
      });
      await writeEntries(context, changes);
    });
  }

  return {
    saveWords,

    async listEntries(userId, { cursor = '', limit: pageSize }) {
      const { items, nextCursor } = await loadPage(
        pageSize,
        (limit) =>
          database
            .select()
            .from(vocabEntries)
            .where(
              and(
                eq(vocabEntries.userId, userId),
                gt(vocabEntries.wordId, cursor),
                eq(vocabEntries.isDeleted, false),
              ),
            )
            .orderBy(vocabEntries.wordId)
            .limit(limit),
        ({ wordId }) => wordId,
      );
      return { items: items.map(toVocabEntry), nextCursor };
    },

    async getEntry(userId, wordId) {
      const [row] = await findEntryRows(database, userId, [wordId]);
      if (!row || row.isDeleted) throw createNotFoundError(wordId);
      return toVocabEntry(row);
    },

    async saveWord(userId, { mutationId, updatedAt, ...reference }) {
      await saveWords(userId, { words: [reference], mutationId, updatedAt });
      return getEditedEntry(userId, reference.wordId);
    },

    async updateSchedule(userId, wordId, update) {
      await runMutation(dependencies, { userId, mutationId: update.mutationId }, async (context) => {
        const [previous] = await findEntryRows(context.transaction, userId, [wordId]);
        // Only a timestamped edit competes with a delete.
        if (!previous || (previous.isDeleted && update.updatedAt === undefined)) {
          throw createNotFoundError(wordId);
        }
        const editTime = resolveEditTime(update.updatedAt, context.now, previous.updatedAt);
        await writeEntries(context, [
          { previous, next: applySchedule(previous, parseSchedule(update), editTime) },
        ]);
      });
      return getEditedEntry(userId, wordId);
    },

    deleteEntry: (userId, wordId, { mutationId, updatedAt }) =>
      runMutation(dependencies, { userId, mutationId }, async (context) => {
        const [previous] = await findEntryRows(context.transaction, userId, [wordId]);
        if (!previous) throw createNotFoundError(wordId);
        const editTime = resolveEditTime(updatedAt, context.now, previous.updatedAt);
        await writeEntries(context, [
          { previous, next: { ...applyDelete(previous, editTime), lookupCount: 0 } },
        ]);
      }),
  };
}
