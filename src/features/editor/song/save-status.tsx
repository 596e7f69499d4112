import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast';
import { useTranslation } from '@/hooks/use-translation';
import { getErrorMessage, isConnectionError } from '@/lib/api/api-error';

import { type DraftSession, selectHasConflict, selectIsSaved } from '../draft/draft-session';

const RESOLUTIONS = ['merge', 'discard'] as const;

export function SaveStatus({ session }: { session: DraftSession }): ReactElement {
  const { t } = useTranslation();
  const status = useStore(session.store, (state) => {
    if (state.saveError !== null) return 'failed';
    return selectIsSaved(state) ? 'saved' : 'saving';
  });

  return (
    <Text
      variant="footnote"
      color={status === 'failed' ? 'accentText' : 'textMuted'}
      maxFontSizeMultiplier={1.3}
    >
      {t(`songEditor.saveStatus.${status}`)}
    </Text>
  );
}

export function SaveBanner({ session }: { session: DraftSession }): ReactElement | null {
  const { t } = useTranslation();
  const saveError = useStore(session.store, (state) => state.saveError);
  const hasConflict = useStore(session.store, selectHasConflict);
  if (saveError === null) return null;
  if (hasConflict) return <ConflictBanner session={session} />;

  const isOffline = isConnectionError(saveError);
  return (
    <Banner
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      variant={isOffline ? 'warning' : 'error'}
      message={isOffline ? t('songEditor.offline') : getErrorMessage(saveError, t)}
      action={{ label: t('common.retry'), onPress: () => void session.saveChanges() }}
    />
  );
}

function ConflictBanner({ session }: { session: DraftSession }): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <Banner
        icon="people-outline"
        variant="warning"
        message={t('songEditor.conflict.title')}
        action={{ label: t('songEditor.conflict.resolve'), onPress: () => setIsChoosing(true) }}
      />
      <ActionSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('songEditor.conflict.title')}
        actions={RESOLUTIONS.map((resolution) => ({
          label: t(`songEditor.conflict.${resolution}`),
          description: t(`songEditor.conflict.${resolution}Hint`),
          icon: resolution === 'merge' ? 'git-merge-outline' : 'download-outline',
          onPress: () => void session.resolveConflict(resolution).catch(showErrorToast),
        }))}
      />
    </>
  );
}
