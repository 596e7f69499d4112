import { useSettingsStore } from '@/features/settings/settings-store';
import type { TextToken } from '@/lib/api/types';

export type LevelledWord = Partial<Pick<TextToken, 'wordId' | 'estimatedLevel'>>;

/** Returns a test for whether the learner knows a word. */
export function useIsWordKnown(): (word: LevelledWord) => boolean {
  const hskLevel = useSettingsStore((settings) => settings.hskLevel);
  return ({ estimatedLevel }) => (estimatedLevel ?? Infinity) <= (hskLevel ?? 0);
}
