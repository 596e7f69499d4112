import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/states';
import { promptSignIn } from '@/features/account/sign-in-prompt';
import { useTranslation } from '@/hooks/use-translation';

/** Shown in place of an editor screen to anyone without the editor role. */
export function EditorsOnlyState({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('editor.editorsOnly')}
      message={t(isSignedIn ? 'errors.forbidden' : 'errors.unauthorized')}
      action={isSignedIn ? undefined : { label: t('signIn.title'), onPress: () => void promptSignIn() }}
    />
  );
}
