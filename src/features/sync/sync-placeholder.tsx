import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/icon';
import { EmptyState, LoadingState } from '@/components/ui/states';
import { promptSignIn } from '@/features/account/sign-in-prompt';
import { useTranslation } from '@/hooks/use-translation';

import type { SyncState } from './engine/sync-types';
import { SyncFailureState } from './sync-failure-state';

export interface SyncPlaceholderProps {
  status: Exclude<SyncState['status'], 'ready'>;
  skeleton?: ReactElement;
  icon: IconName;
  signedOutTitle: string;
  signedOutMessage: string;
}

/** Replaces a screen's content while the device has no records to show. */
export function SyncPlaceholder(props: SyncPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  if (props.status === 'loading') return props.skeleton ?? <LoadingState />;
  if (props.status === 'failed') return <SyncFailureState />;

  return (
    <EmptyState
      icon={props.icon}
      title={props.signedOutTitle}
      message={props.signedOutMessage}
      action={{ label: t('signIn.title'), onPress: () => void promptSignIn() }}
    />
  );
}
