import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useEffect } from 'react';

import { Banner, ErrorBanner } from '@/components/ui/banner';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { ReportLink } from '@/features/reports/report-link';
import { LINE_REPORT_KINDS } from '@/features/reports/report-sheet';
import { recordLookup } from '@/features/sync/vocab-actions';
import { useTranslation } from '@/hooks/use-translation';
import { getErrorCode } from '@/lib/api/api-error';
import type { Schemas } from '@/lib/api/types';

import { getWordMeanings } from './localized-content';
import { SaveButton } from './save-button';
import { SourceLineCard } from './source-line-card';
import { SpeakButton } from './speak-button';
import { WordCharacters } from './word-characters';
import { WordExamples } from './word-examples';
import { WordHeading } from './word-heading';
import { useWord } from './word-queries';
import type { WordSelection } from './word-selection';
import { WordSongLines } from './word-song-lines';

/** Leaves room above the sheet for the line that was tapped. */
export const WORD_SHEET_HEIGHT_RATIO = 0.62;

interface WordSheetProps {
  /** Null while the sheet is closed. */
  selection: WordSelection | null;
  onClose: () => void;
}

export function WordSheet({ selection, onClose }: WordSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={selection !== null}
      onClose={onClose}
      title={t('dictionary.title')}
      isTitleHidden
      maxHeightRatio={WORD_SHEET_HEIGHT_RATIO}
    >
      {selection && <WordSheetContent selection={selection} />}
    </Sheet>
  );
}

function WordSheetContent({ selection }: { selection: WordSelection }): ReactElement {
  const { token, source, songSessionId, entry } = selection;
  const sourceSongId = source?.song.id ?? entry?.sourceSongId ?? null;
  const { word, error, refetch } = useWord(token.wordId, sourceSongId);
  const headword = word ?? (entry && { ...entry.word, id: entry.wordId });

  useEffect(() => {
    if (token.wordId !== null && songSessionId) recordLookup({ wordId: token.wordId, songSessionId, source });
  }, [token.wordId, songSessionId, source]);

  return (
    <>
      <WordHeading token={token} word={headword}>
        {headword && <SpeakButton word={headword} />}
        {headword && <SaveButton word={headword} selection={selection} />}
      </WordHeading>
      {headword && <WordMeanings word={headword} />}
      {entry && <SourceLineCard entry={entry} background="surface" />}
      {word ? (
        <>
          <WordExamples word={word} />
          <WordSongLines word={word} sourceSongId={sourceSongId} />
          <WordCharacters word={word} />
        </>
      ) : (
        <WordFallback hasEntry={token.wordId !== null} error={error} onRetry={refetch} />
      )}
      {source && (
        <ReportLink
          getTarget={() => ({
            lineId: source.line.id,
            wordId: token.wordId ?? undefined,
            kinds: LINE_REPORT_KINDS,
          })}
        />
      )}
    </>
  );
}

function WordMeanings({ word }: { word: Schemas['VocabWord'] }): ReactElement {
  const { language } = useTranslation();
  const meanings = getWordMeanings(word, language);

  return (
    <YStack gap={2}>
      {meanings.map((meaning, index) => (
        <XStack key={index} gap="$sm">
          {meanings.length > 1 && (
            <Text variant="bodyLarge" color="textMuted" style={{ fontVariant: ['tabular-nums'] }}>
              {`${index + 1}.`}
            </Text>
          )}
          <Text variant="bodyLarge" style={{ flex: 1 }}>
            {meaning}
          </Text>
        </XStack>
      ))}
    </YStack>
  );
}

interface WordFallbackProps {
  hasEntry: boolean;
  error: unknown;
  onRetry: () => void;
}

function WordFallback({ hasEntry, error, onRetry }: WordFallbackProps): ReactElement {
  const { t } = useTranslation();

  if (!hasEntry || getErrorCode(error) === 'not_found') {
    return <Banner icon="book-outline" message={t('dictionary.noEntry')} />;
  }
  if (error) {
    return <ErrorBanner error={error} onRetry={onRetry} />;
  }
  return (
    <LoadingState>
      <YStack gap="$md">
        <Skeleton width="60%" height={18} />
        <Skeleton width="40%" height={18} />
        <Skeleton height={160} borderRadius={20} />
      </YStack>
    </LoadingState>
  );
}
