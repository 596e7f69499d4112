import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { EmptyState } from '@/components/ui/states';
import { createEntrySelection, type WordSelection } from '@/features/dictionary/word-selection';
import { WordSheet } from '@/features/dictionary/word-sheet';
import { ExportSheet } from '@/features/export/export-sheet';
import { SyncBanner } from '@/features/sync/sync-banner';
import { SyncPlaceholder } from '@/features/sync/sync-placeholder';
import { useSyncStore } from '@/features/sync/sync-store';
import { useTranslation } from '@/hooks/use-translation';

import { VocabList } from './vocab-list';
import { VocabSkeleton } from './vocab-skeleton';

export function VocabularyScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useSyncStore((state) => state.status);
  const hasEntries = useSyncStore((state) => state.status === 'ready' && state.entriesByWordId.size > 0);
  const [selection, setSelection] = useState<WordSelection | null>(null);
  const [isExportOpen, setIsExportOpen] = useState(false);

  return (
    <Screen>
      <ScreenHeader
        variant="large"
        title={t('common.tabs.vocabulary')}
        trailing={
          hasEntries && (
            <IconButton
              icon="share-outline"
              label={t('vocabulary.export.title')}
              onPress={() => setIsExportOpen(true)}
            />
          )
        }
      />
      <SyncBanner />
      {hasEntries ? (
        <VocabList onEntryPress={(entry) => setSelection(createEntrySelection(entry))} />
      ) : (
        <ScreenScrollView>
          {status === 'ready' ? (
            <EmptyState
              icon="bookmark"
              title={t('vocabulary.empty.title')}
              message={t('vocabulary.empty.message')}
              action={{ label: t('vocabulary.empty.action'), onPress: () => router.navigate('/') }}
            />
          ) : (
            <SyncPlaceholder
              status={status}
              skeleton={<VocabSkeleton />}
              icon="albums"
              signedOutTitle={t('vocabulary.signedOut.title')}
              signedOutMessage={t('vocabulary.signedOut.message')}
            />
          )}
        </ScreenScrollView>
      )}
      <WordSheet selection={selection} onClose={() => setSelection(null)} />
      <ExportSheet isOpen={isExportOpen} onClose={() => setIsExportOpen(false)} />
    </Screen>
  );
}
