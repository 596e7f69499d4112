import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { useSessionStore } from '@/features/account/session-store';
import { useTranslation } from '@/hooks/use-translation';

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
  const { id, lineId } = useLocalSearchParams<{ id: string; lineId?: string }>();
  const { data: session, error, refetch } = useDraftSession(userId, id);
  if (session) return <SongEditor key={id} session={session} initialLineId={lineId} />;
  return (
    <Placeholder>
      {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />}
    </Placeholder>
  );
}

function Placeholder({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('songEditor.title')} />
      {children}
    </Screen>
  );
}
