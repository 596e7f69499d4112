import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states';
import { useSessionStore } from '@/features/account/session-store';
import { useTranslation } from '@/hooks/use-translation';
import { getErrorCode } from '@/lib/api/api-error';
import { navigateBack } from '@/lib/navigate-back';

import { useDraftSession } from '../draft/use-draft-session';
import { EditorsOnlyState } from './editors-only-state';
import { SongEditor } from './song-editor';

export function SongEditorScreen(): ReactElement {
  const user = useSessionStore((state) => state.user);
  if (user?.role === 'editor') return <DraftLoader userId={user.id} />;
  return (
    <Placeholder>
      <EditorsOnlyState isSignedIn={user !== null} />
    </Placeholder>
  );
}

function DraftLoader({ userId }: { userId: string }): ReactElement {
  const { id, lineId, tab } = useLocalSearchParams<{ id: string; lineId?: string; tab?: string }>();
  const { data: session, error, refetch } = useDraftSession(userId, id);
  if (session) {
    return <SongEditor key={id} session={session} initialLineId={lineId} opensTiming={tab === 'timing'} />;
  }
  return (
    <Placeholder>
      {error ? <LoadFailure error={error} onRetry={() => void refetch()} /> : <LoadingState />}
    </Placeholder>
  );
}

function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  if (getErrorCode(error) !== 'not_found') return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="document-outline"
      title={t('songEditor.notFoundTitle')}
      message={t('songEditor.notFoundMessage')}
      action={{ label: t('common.back'), onPress: navigateBack }}
    />
  );
}

function Placeholder({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('songEditor.title')} />
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
