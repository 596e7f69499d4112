import { useSettingsStore } from '@/features/settings/settings-store';
import { isWordLearned, useSyncStore } from '@/features/sync/sync-store';
import type { TextToken } from '@/lib/api/types';

export type LevelledWord = Partial<Pick<TextToken, 'wordId' | 'estimatedLevel'>>;

/** A word is known when it is at or below the learner's HSK level, or learned through review. */
export function useIsWordKnown(): (word: LevelledWord) => boolean {
  const hskLevel = useSettingsStore((settings) => settings.hskLevel);
  const entriesByWordId = useSyncStore((state) => state.entriesByWordId);

  return ({ wordId, estimatedLevel }) => {
    const isWithinLevel = (estimatedLevel ?? Infinity) <= (hskLevel ?? 0);
    return isWithinLevel || isWordLearned({ entriesByWordId }, wordId ?? null);
  };
}
