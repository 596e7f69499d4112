import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useWord } from '@/features/dictionary/word-queries';
import { useTranslation } from '@/hooks/use-translation';
import { getErrorMessage } from '@/lib/api/api-error';
import type { Word } from '@/lib/api/types';

import { WordExamples } from './word-examples';

interface DictionaryEntryProps {
  wordId: string | null;
  onEdit: (word: Word) => void;
  onAdd: () => void;
}

export function DictionaryEntry({ wordId, onEdit, onAdd }: DictionaryEntryProps): ReactElement {
  const { t } = useTranslation();
  const { word, error, refetch } = useWord(wordId, null);

  return (
    <>
      <CardGroup title={t('wordEditor.dictionary')}>
        {word && (
          <Row
            icon="create-outline"
            title={t('wordEditor.editMeanings')}
            subtitle={
              word.meaningsEs.length > 0
                ? `${t('editor.languages.es')}: ${word.meaningsEs.join('; ')}`
                : t('wordEditor.noSpanish')
            }
            onPress={() => onEdit(word)}
          />
        )}
        {!word && error ? (
          <Row
            icon="refresh"
            title={t('common.retry')}
            subtitle={getErrorMessage(error, t)}
            onPress={refetch}
          />
        ) : null}
        <Row
          icon="add"
          title={t(wordId === null ? 'wordEditor.addWord' : 'wordEditor.addReading')}
          onPress={onAdd}
        />
      </CardGroup>
      {word && <WordExamples word={word} />}
    </>
  );
}
