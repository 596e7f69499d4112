import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { CardGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { showErrorToast } from '@/components/ui/toast';
import { useSessionStore } from '@/features/account/session-store';
import { useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';
import { useServices } from '@/lib/services';

import { purchaseAdRemoval, restoreAdRemoval } from './ad-removal';

/** The Settings rows that buy and restore ad removal. Without a Billing adapter there are none. */
export function AdRemovalSection(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { billing } = useServices();
  const areAdsRemoved = useSessionStore((session) => session.user?.adsRemoved ?? false);
  const purchase = useMutation({ mutationFn: purchaseAdRemoval, onError: showErrorToast });
  const restoration = useMutation({ mutationFn: restoreAdRemoval, onError: showErrorToast });
  if (!billing) return null;

  const isBusy = purchase.isPending || restoration.isPending;
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />;

  return (
    <CardGroup title={t('ads.title')}>
      {areAdsRemoved ? (
        <Row
          icon="sparkles"
          title={t('ads.removed')}
          subtitle={t('ads.removedHint')}
          trailing={<Icon name="checkmark-circle" size={22} color="successText" />}
        />
      ) : (
        <Row
          icon="sparkles"
          title={t('ads.remove')}
          subtitle={t('ads.removeHint')}
          trailing={purchase.isPending ? spinner : undefined}
          isDisabled={isBusy}
          onPress={() => purchase.mutate(billing)}
        />
      )}
      <Row
        icon="refresh"
        title={t('ads.restore')}
        trailing={restoration.isPending ? spinner : null}
        isDisabled={isBusy}
        onPress={() => restoration.mutate(billing)}
      />
    </CardGroup>
  );
}
