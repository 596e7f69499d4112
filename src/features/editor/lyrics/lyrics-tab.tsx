import { YStack } from '@tamagui/stacks';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ScreenScrollView } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useTranslation } from '@/hooks/use-translation';
import { limits } from '@/lib/api/limits.generated';

import { listLineProblems } from '../draft/draft-problems';
import { insertLine } from '../draft/line-edits';
import { getTokenLocation, type TokenLocation } from '../draft/token-edits';
import { useDraftLines } from '../draft/use-draft-session';
import { LineList, type LineTabProps } from '../line-list';
import { useAiDraftedWords } from '../words/draft-words';
import { TokenSheet } from '../words/token-sheet';
import { WordApprovalSheet } from '../words/word-approval-sheet';
import { AiSheet } from './ai-sheet';
import { ImportSheet } from './import-sheet';
import { LineSheet } from './line-sheet';
import { LyricLineRow } from './lyric-line-row';
import { LyricsToolbar } from './lyrics-toolbar';
import type { AiDrafting } from './use-ai-drafting';

type OpenSheet =
  | { name: 'import' | 'ai' | 'words' }
  | { name: 'line'; lineId: string }
  | { name: 'token'; location: TokenLocation };

export function LyricsTab({
  session,
  problems,
  selectedLineId,
  onSelectLine,
  aiDrafting,
}: LineTabProps & { aiDrafting: AiDrafting }): ReactElement {
  const { t } = useTranslation();
  const lines = useDraftLines(session);
  const aiDraftedWords = useAiDraftedWords(session);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const sheetProps = { session, onClose: () => setSheet(null) };
  const openImport = (): void => setSheet({ name: 'import' });

  function openLine(lineId: string): void {
    onSelectLine(lineId);
    setSheet({ name: 'line', lineId });
  }

  function openToken(location: TokenLocation): void {
    onSelectLine(location.lineId);
    setSheet({ name: 'token', location });
  }

  function addLine(index: number): void {
    const lineId = randomUUID();
    session.editLines((currentLines) => insertLine(currentLines, index, lineId), `${lineId}:hanzi`);
    openLine(lineId);
  }

  const addButton = (
    <Button
      label={t('lyricEditor.addLine')}
      icon="add"
      variant="link"
      size="small"
      isDisabled={lines.length >= limits.linesPerSong}
      onPress={() => addLine(lines.length)}
    />
  );

  return (
    <YStack flex={1}>
      {lines.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon="document-text-outline"
            title={t('lyricEditor.emptyTitle')}
            message={t('lyricEditor.emptyMessage')}
            action={{ label: t('lyricImport.title'), onPress: openImport }}
          >
            {addButton}
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <LineList
          session={session}
          selectedLineId={selectedLineId}
          header={
            <LyricsToolbar
              lines={lines}
              isAiRunning={aiDrafting.isRunning}
              aiDraftedWordCount={aiDraftedWords.length}
              onOpenWords={() => setSheet({ name: 'words' })}
              onImport={openImport}
              onDraftWithAi={() => setSheet({ name: 'ai' })}
              onOpenLine={openLine}
              onOpenToken={openToken}
            />
          }
          footer={addButton}
          renderLine={(line, index) => (
            <LyricLineRow
              session={session}
              line={line}
              index={index}
              problems={listLineProblems(problems, line.id)}
              onPress={() => openLine(line.id)}
              onTokenPress={(tokenIndex) => openToken(getTokenLocation(line, tokenIndex))}
            />
          )}
        />
      )}
      {sheet?.name === 'import' && <ImportSheet {...sheetProps} />}
      {sheet?.name === 'ai' && <AiSheet {...sheetProps} aiDrafting={aiDrafting} />}
      {sheet?.name === 'words' && <WordApprovalSheet {...sheetProps} words={aiDraftedWords} />}
      {sheet?.name === 'token' && (
        <TokenSheet {...sheetProps} location={sheet.location} onOpenToken={openToken} />
      )}
      {sheet?.name === 'line' && (
        <LineSheet
          {...sheetProps}
          lineId={sheet.lineId}
          problems={listLineProblems(problems, sheet.lineId)}
          onOpenLine={openLine}
          onAddLine={addLine}
        />
      )}
    </YStack>
  );
}
