import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { CardGroup } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { showErrorToast } from '@/components/ui/toast';
import { useTranslation } from '@/hooks/use-translation';
import type { Word } from '@/lib/api/types';

import type { DraftSession } from '../draft/draft-session';
import {
  findNextUncertainLocation,
  findTokenSpan,
  listRepeatedLines,
  type TokenCorrection,
  type TokenLocation,
} from '../draft/token-edits';
import { useDraftLines } from '../draft/use-draft-session';
import { BoundaryOptions } from './boundary-options';
import { correctTokens } from './correct-tokens';
import { DictionaryEntry } from './dictionary-entry';
import { ReadingOptions } from './reading-options';
import { TokenLine } from './token-line';
import { WordForm } from './word-form';

interface TokenSheetProps {
  session: DraftSession;
  location: TokenLocation;
  onOpenToken: (location: TokenLocation) => void;
  onClose: () => void;
}

export function TokenSheet({
  session,
  location,
  onOpenToken,
  onClose,
}: TokenSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const lines = useDraftLines(session);
  const [appliesToRepeats, setAppliesToRepeats] = useState(true);
  const [form, setForm] = useState<{ word: Word | null } | null>(null);
  const line = lines.find(({ id }) => id === location.lineId);
  const repeatedLines = line ? listRepeatedLines(lines, line) : [];
  const targetLines = repeatedLines.filter((repeatedLine) => appliesToRepeats || repeatedLine === line);
  const correction = useMutation({
    mutationFn: (corrections: TokenCorrection[]) => correctTokens(session, targetLines, corrections),
    onError: showErrorToast,
  });
  const span = line && findTokenSpan(line, location.offset);
  if (!line || !span) return null;

  const { token, start } = span;
  const nextLocation = findNextUncertainLocation(lines, { lineId: line.id, offset: start });
  const createCorrection = ({
    pinyin,
    traditional,
  }: Pick<Word, 'pinyin' | 'traditional'>): TokenCorrection[] => [
    { start, text: token.text, pinyin, traditional },
  ];

  const showNextToken = (): void => {
    const { content } = session.store.getState();
    const uncertainLocation = findNextUncertainLocation(content.lines, { lineId: line.id, offset: start });
    if (uncertainLocation) onOpenToken(uncertainLocation);
    else onClose();
  };

  if (form) {
    const closeForm = (): void => setForm(null);
    return (
      <Sheet
        isOpen
        onClose={onClose}
        title={
          form.word
            ? t('wordEditor.editTitle', { text: token.text, pinyin: form.word.pinyin })
            : t('wordEditor.addTitle', { text: token.text })
        }
      >
        <WordForm
          token={token}
          word={form.word}
          onCancel={closeForm}
          onSaved={(word) => {
            if (!form.word) correction.mutate(createCorrection(word));
            closeForm();
          }}
        />
      </Sheet>
    );
  }

  return (
    <Sheet isOpen isTitleHidden maxHeightRatio={0.8} onClose={onClose} title={t('wordEditor.title')}>
      <TokenLine session={session} line={line} tokenIndex={span.index} />
      <ReadingOptions
        token={token}
        isDisabled={correction.isPending}
        onChoose={(alternative) => correction.mutate(createCorrection(alternative))}
      />
      {token.isLowConfidence && token.pinyin !== '' ? (
        <Button
          label={t('wordEditor.keepReading', { pinyin: token.pinyin })}
          icon="checkmark"
          isLoading={correction.isPending}
          onPress={() => correction.mutate(createCorrection(token), { onSuccess: showNextToken })}
        />
      ) : (
        <Button
          label={t(nextLocation ? 'wordEditor.nextReading' : 'common.done')}
          variant="tinted"
          isLoading={correction.isPending}
          onPress={showNextToken}
        />
      )}
      {repeatedLines.length > 1 && (
        <CardGroup>
          <SwitchRow
            title={t('wordEditor.applyToRepeats', { count: repeatedLines.length - 1 })}
            value={appliesToRepeats}
            onChange={setAppliesToRepeats}
          />
        </CardGroup>
      )}
      <BoundaryOptions
        line={line}
        span={span}
        isDisabled={correction.isPending}
        onChoose={correction.mutate}
      />
      <DictionaryEntry
        wordId={token.wordId}
        onEdit={(word) => setForm({ word })}
        onAdd={() => setForm({ word: null })}
      />
    </Sheet>
  );
}
