import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import type { WordToSave } from '@/features/sync/engine/vocab-edits';
import { useIsWordSaved } from '@/features/sync/sync-store';
import { deleteWordWithUndo, restoreEntry, saveWords } from '@/features/sync/vocab-actions';
import { useTranslation } from '@/hooks/use-translation';

import type { WordSelection } from './word-selection';

interface SaveButtonProps {
  word: WordToSave['word'];
  selection: WordSelection;
}

export function SaveButton({ word, selection: { source, entry } }: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const isSaved = useIsWordSaved(word.id);

  function saveWord(): Promise<boolean> {
    return entry ? restoreEntry(entry) : saveWords([{ word, source }]);
  }

  return (
    <Button
      label={t(isSaved ? 'dictionary.saved' : 'common.save')}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      variant={isSaved ? 'primary' : 'tinted'}
      size="small"
      onPress={() => void (isSaved ? deleteWordWithUndo(word.id) : saveWord())}
    />
  );
}
