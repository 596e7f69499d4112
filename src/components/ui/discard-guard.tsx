import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { useTranslation } from '@/hooks/use-translation';

import { ConfirmSheet } from './confirm-sheet';

/** Asks before the screen closes, by button or gesture, while it has text that would be lost. */
export function DiscardGuard({ hasUnsavedText }: { hasUnsavedText: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedText, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
