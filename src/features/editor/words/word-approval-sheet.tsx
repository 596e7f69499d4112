import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { CardGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { showErrorToast } from '@/components/ui/toast';
import { useTranslation } from '@/hooks/use-translation';
import type { Word } from '@/lib/api/types';

import type { DraftSession } from '../draft/draft-session';
import { useDraftLines } from '../draft/use-draft-session';
import { approveWord } from './draft-words';
import { TokenLine } from './token-line';
import { WordExamples } from './word-examples';
import { WordForm } from './word-form';

interface WordApprovalSheetProps {
  session: DraftSession;
  /** The AI-drafted words that are left. The sheet shows the first. */
  words: Word[];
  onClose: () => void;
}

export function WordApprovalSheet({ session, words, onClose }: WordApprovalSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const lines = useDraftLines(session);
  const [isEditing, setIsEditing] = useState(false);
  const approval = useMutation({
    async mutationFn(wordId: string) {
      await approveWord(session, wordId);
      if (words.length === 1) onClose();
    },
    onError: showErrorToast,
  });
  const [word] = words;
  const line = lines.find(({ tokens }) => tokens.some(({ wordId }) => wordId === word?.id));
  const token = line?.tokens.find(({ wordId }) => wordId === word?.id);
  if (!word || !line || !token) return null;

  const meaningsTitle = t('wordEditor.editTitle', { text: token.text, pinyin: word.pinyin });
  if (isEditing) {
    const closeForm = (): void => setIsEditing(false);
    return (
      <Sheet isOpen onClose={onClose} title={meaningsTitle}>
        <WordForm token={token} word={word} onSaved={closeForm} onCancel={closeForm} />
      </Sheet>
    );
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('wordEditor.approvalTitle', { count: words.length })}>
      <TokenLine session={session} line={line} tokenIndex={line.tokens.indexOf(token)} />
      <CardGroup title={meaningsTitle}>
        <Row
          icon="create-outline"
          title={word.meaningsEs.join('; ') || t('wordEditor.noSpanish')}
          subtitle={word.meaningsEn.join('; ')}
          onPress={() => setIsEditing(true)}
        />
      </CardGroup>
      <WordExamples word={word} />
      <Button
        label={t('lyricEditor.line.approve')}
        icon="checkmark"
        isLoading={approval.isPending}
        onPress={() => approval.mutate(word.id)}
      />
    </Sheet>
  );
}
