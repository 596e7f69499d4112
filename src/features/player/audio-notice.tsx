import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { playback } from '@/features/playback/playback';
import { useTranslation } from '@/hooks/use-translation';

import { useAudioFailure } from './use-audio-failure';

export function AudioNotice({
  onRetry = () => playback.play(),
}: {
  onRetry?: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const failure = useAudioFailure();
  if (failure === null) return null;

  return (
    <Banner
      icon={failure === 'audioOffline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={t(`player.${failure}`)}
      variant="warning"
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
