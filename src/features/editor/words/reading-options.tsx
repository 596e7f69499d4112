import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Banner, ErrorBanner } from '@/components/ui/banner';
import { CardGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Skeleton } from '@/components/ui/skeleton';
import { LoadingState } from '@/components/ui/states';
import { radii } from '@/constants/layout';
import { getWordMeanings } from '@/features/dictionary/localized-content';
import { useTranslation } from '@/hooks/use-translation';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

import type { EditorToken } from '../draft/draft-types';

const MAX_SHOWN_MEANING_COUNT = 3;

interface ReadingOptionsProps {
  token: EditorToken;
  isDisabled: boolean;
  onChoose: (alternative: Schemas['WordAlternative']) => void;
}

export function ReadingOptions({ token, isDisabled, onChoose }: ReadingOptionsProps): ReactElement {
  const { t, language } = useTranslation();
  const { simplified } = token;
  const { data, error, refetch } = useQuery({
    // Under "word", so that it reloads with the dictionary's other queries.
    queryKey: ['word', 'alternatives', simplified],
    queryFn: () =>
      callApi((api) => api.GET('/editor/words/alternatives', { params: { query: { simplified } } })),
  });

  if (!data && error) return <ErrorBanner error={error} onRetry={() => void refetch()} />;
  if (!data) {
    return (
      <LoadingState>
        <Skeleton height={88} borderRadius={radii.lg} />
      </LoadingState>
    );
  }
  if (data.alternatives.length === 0)
    return <Banner icon="book-outline" message={t('wordEditor.notInDictionary')} />;

  const senses = data.alternatives.filter(({ wordId }) => wordId === token.wordId);
  const currentSense = senses.find(({ traditional }) => traditional === token.traditional) ?? senses[0];

  return (
    <CardGroup title={t('wordEditor.readings', { text: token.text })}>
      {data.alternatives.map((alternative) => {
        const { wordId, pinyin, traditional } = alternative;
        const isSelected = alternative === currentSense;
        return (
          <ScalePressable
            key={`${wordId}:${traditional}`}
            role="radio"
            aria-checked={isSelected}
            pressedScale={0.99}
            onPress={isDisabled ? undefined : () => onChoose(alternative)}
          >
            <Row
              title={traditional === simplified ? pinyin : `${pinyin} · ${traditional}`}
              subtitle={getWordMeanings(alternative, language).slice(0, MAX_SHOWN_MEANING_COUNT).join('; ')}
              trailing={<SelectionMark isSelected={isSelected} />}
            />
          </ScalePressable>
        );
      })}
    </CardGroup>
  );
}
