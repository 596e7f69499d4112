import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useSyncStore } from '@/features/sync/sync-store';
import { useTranslation } from '@/hooks/use-translation';
import { limits } from '@/lib/api/limits.generated';

/** Automatic saves stop at the limit without a toast, so the list explains it. */
export function VocabLimitBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isFull = useSyncStore((state) => state.entriesByWordId.size >= limits.savedWords);
  if (!isFull) return null;

  return <Banner icon="alert-circle-outline" variant="warning" message={t('vocabulary.full')} />;
}
