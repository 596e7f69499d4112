import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/action-sheet';
import { showToast } from '@/components/ui/toast';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useSyncStore } from '@/features/sync/sync-store';
import { selectVocabIndex } from '@/features/sync/vocab-index';
import { useTranslation } from '@/hooks/use-translation';
import { useServices } from '@/lib/services';

import { formatAnkiFile } from './anki-format';
import { formatPlecoFile } from './pleco-format';

const EXPORT_FORMATS = [
  { name: 'anki', icon: 'albums-outline', formatFile: formatAnkiFile },
  { name: 'pleco', icon: 'book-outline', formatFile: formatPlecoFile },
] as const;

export function ExportSheet(sheetProps: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { shareTextFile } = useServices();

  async function exportVocabulary({ name, formatFile }: (typeof EXPORT_FORMATS)[number]): Promise<void> {
    // Both apps introduce cards in the order of the file.
    const oldestEntries = [...selectVocabIndex(useSyncStore.getState()).newestEntries].reverse();
    const content = formatFile(oldestEntries, useSettingsStore.getState());
    await shareTextFile({ name: `tonelark-${name}.txt`, content }).catch(() =>
      showToast({ message: t('vocabulary.export.failed'), type: 'error' }),
    );
  }

  return (
    <ActionSheet
      {...sheetProps}
      title={t('vocabulary.export.title')}
      actions={EXPORT_FORMATS.map((format) => ({
        label: t(`vocabulary.export.${format.name}.label`),
        description: t(`vocabulary.export.${format.name}.description`),
        icon: format.icon,
        onPress: () => void exportVocabulary(format),
      }))}
    />
  );
}
