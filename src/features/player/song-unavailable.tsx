import type { ReactElement } from 'react';

import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/lib/navigate-back';

export function SongUnavailable(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="musical-notes-outline"
          title={t('player.songUnavailable')}
          message={t('player.songUnavailableHelp')}
          action={{ label: t('common.back'), onPress: navigateBack }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
