import { showToast } from '@/components/ui/toast';
import { translate } from '@/lib/i18n';

import type { ReviewSchedule, VocabEntry } from './engine/sync-types';
import {
  createReference,
  createSaveEdits,
  createScheduleEdits,
  type WordSource,
  type WordToSave,
} from './engine/vocab-edits';
import { queueEdits, runEdit } from './run-edit';
import { useSyncStore } from './sync-store';

/** Words that are already saved keep their schedule. */
export function saveWords(words: WordToSave[]): Promise<boolean> {
  return runEdit((state) => createSaveEdits(state, words));
}

export function deleteWord(wordId: string): Promise<boolean> {
  return runEdit(() => [{ type: 'deleteWord', wordId }]);
}

/** Deleting a word discards its review schedule, so a toast offers to undo it. */
export async function deleteWordWithUndo(wordId: string): Promise<boolean> {
  const entry = useSyncStore.getState().entriesByWordId.get(wordId);
  if (!entry || !(await deleteWord(wordId))) return false;
  showToast({
    message: translate('dictionary.removed'),
    type: 'info',
    action: { label: translate('common.undo'), onPress: () => void restoreEntry(entry) },
  });
  return true;
}

/** Undoes a delete: `entry` returns with its schedule, source and origin. */
export function restoreEntry(entry: VocabEntry): Promise<boolean> {
  return runEdit(() => [{ type: 'writeEntry', entry }]);
}

/** Records a grade. Writing the previous schedule undoes it. */
export function writeSchedule(wordId: string, schedule: ReviewSchedule): Promise<boolean> {
  return runEdit((state) => createScheduleEdits(state, wordId, schedule));
}

/** Never prompts for sign-in or shows an error. The server counts a word once per `songSessionId`. */
export function recordLookup(lookup: { wordId: string; songSessionId: string; source?: WordSource }): void {
  const { wordId, songSessionId, source } = lookup;
  queueEdits(() => [
    { type: 'recordLookup', reference: createReference(wordId, source), songSessionId },
  ]).catch((error: unknown) => console.warn(`Queueing the lookup of wordId "${wordId}" failed`, error));
}
