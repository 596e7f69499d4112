import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useIsWordSaved, useSyncStore } from '@/features/sync/sync-store';
import { deleteWord, restoreEntry, saveWords } from '@/features/sync/vocab-actions';
import { useTranslation } from '@/hooks/use-translation';
import type { Word } from '@/lib/api/types';

import type { WordSelection } from './word-selection';

interface SaveButtonProps {
  word: Word;
  source: WordSelection['source'];
}

export function SaveButton({ word, source }: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const isSaved = useIsWordSaved(word.id);

  // Removing a word discards its review schedule, so a stray tap can be undone.
  async function removeWord(): Promise<void> {
    const entry = useSyncStore.getState().entriesByWordId.get(word.id);
    if (!entry || !(await deleteWord(word.id))) return;
    showToast({
      message: t('dictionary.removed'),
      type: 'info',
      action: { label: t('common.undo'), onPress: () => void restoreEntry(entry) },
    });
  }

  return (
    <Button
      label={t(isSaved ? 'dictionary.saved' : 'common.save')}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      variant={isSaved ? 'primary' : 'tinted'}
      size="small"
      onPress={() => void (isSaved ? removeWord() : saveWords([{ word, source }]))}
    />
  );
}
