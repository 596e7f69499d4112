import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useTranslation } from '@/hooks/use-translation';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
