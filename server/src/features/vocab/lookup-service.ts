import { randomUUID } from 'node:crypto';

import { lookups } from '../../db/schema/sync.js';
import { limits } from '../../limits.js';
import { resolveEditTime } from '../mutations/edit-time.js';
import { type MutationContext, runMutation, type SyncDependencies } from '../mutations/run-mutation.js';
import { createEntrySnapshots } from './entry-snapshots.js';
import { applySave, type EntrySnapshot } from './vocab-conflict-rules.js';
import { countLookups, findEntryRows, isSaved, writeEntries } from './vocab-records.js';
import type { Lookup, LookupCreation } from './vocab-schemas.js';

const AUTO_SAVE_LOOKUP_COUNT = 3;

export interface LookupService {
  recordLookup(userId: string, creation: LookupCreation): Promise<Lookup>;
}

/** Copies the count to the word's entry, or creates the entry on the third lookup. Returns whether it created one. */
async function updateEntry(
  context: MutationContext,
  snapshot: EntrySnapshot,
  { count: lookupCount, lastAt }: { count: number; lastAt: Date | null },
): Promise<boolean> {
  const [previous] = await findEntryRows(context.transaction, context.userId, [snapshot.wordId]);
  if (isSaved(previous)) {
    if (previous.lookupCount !== lookupCount) {
      await writeEntries(context, [{ previous, next: { ...previous, lookupCount } }]);
    }
    return false;
  }
  if (!lastAt || lookupCount < AUTO_SAVE_LOOKUP_COUNT || context.savedWordCount >= limits.savedWords) {
    return false;
  }
  const next = applySave(previous, { ...snapshot, origin: 'auto', lookupCount }, lastAt);
  await writeEntries(context, [{ previous, next }]);
  return true;
}

export function createLookupService(dependencies: SyncDependencies): LookupService {
  return {
    async recordLookup(userId, { songSessionId = randomUUID(), lookedUpAt, ...reference }) {
      const { wordId } = reference;
      const [snapshot] = await createEntrySnapshots(dependencies.database, [reference]);
      const lookup: Lookup = { userId, wordId, count: 0, lastAt: null, isAutoSaved: false };

      await runMutation(dependencies, { userId }, async (context) => {
        await context.transaction
          .insert(lookups)
          .values({ userId, wordId, songSessionId, lookedUpAt: resolveEditTime(lookedUpAt, context.now) })
          .onDuplicateKeyUpdate({ set: { userId } });
        const [total] = await countLookups(context.transaction, userId, [wordId]);
        if (!total || !snapshot) return;
        lookup.count = total.count;
        lookup.lastAt = total.lastAt?.toISOString() ?? null;
        lookup.isAutoSaved = await updateEntry(context, snapshot, total);
      });
      return lookup;
    },
  };
}
