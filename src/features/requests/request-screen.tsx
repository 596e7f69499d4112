import { YStack } from '@tamagui/stacks';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTranslation } from '@/hooks/use-translation';
import { limits } from '@/lib/api/limits.generated';

import { OwnRequests } from './own-requests';
import { RequestForm } from './request-form';
import { useOwnRequests } from './request-queries';

export function RequestScreen(): ReactElement {
  const { t } = useTranslation();
  const { title } = useLocalSearchParams();
  const isOnline = useIsOnline();
  const openCount = useOwnRequests().data?.pages[0]?.openCount ?? 0;

  return (
    <Screen>
      <ScreenHeader title={t('requests.title')} />
      <ScreenScrollView>
        <YStack gap="$md">
          <YStack paddingHorizontal="$xs">
            <Text color="textMuted">{t('requests.introduction')}</Text>
          </YStack>
          {!isOnline && <Banner icon="cloud-offline-outline" message={t('errors.offline')} />}
          {openCount >= limits.openRequests && (
            <Banner
              icon="hourglass-outline"
              variant="warning"
              message={t('requests.limitReached', { openCount })}
            />
          )}
        </YStack>
        <RequestForm initialTitle={typeof title === 'string' ? title : ''} />
        {isOnline && <OwnRequests />}
      </ScreenScrollView>
    </Screen>
  );
}
