import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useTranslation } from '@/hooks/use-translation';

export function SongUnavailable({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="musical-notes-outline"
        title={t('player.songUnavailable')}
        message={t('player.songUnavailableHelp')}
        action={{ label: t('common.back'), onPress: onClose }}
      />
    </Screen>
  );
}
