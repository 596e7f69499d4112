import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/components/ui/toast';
import { useTranslation } from '@/hooks/use-translation';
import type { Word } from '@/lib/api/types';

import { findMandarinVoice, speakHanzi } from './mandarin-speech';

/** Absent for a word that a speech engine, given only the hanzi, would say in another reading. */
export function SpeakButton({
  word,
}: {
  word: Pick<Word, 'hanzi' | 'isDefaultReading'>;
}): ReactElement | null {
  const { t } = useTranslation();
  const voiceQuery = useQuery({ queryKey: ['mandarin-voice'], queryFn: findMandarinVoice });
  if (!word.isDefaultReading) return null;

  async function speakWord(): Promise<void> {
    // The learner may have installed a voice since the last check.
    const voice = voiceQuery.data ?? (await voiceQuery.refetch({ cancelRefetch: false })).data;
    if (!voice) {
      showToast({ message: t('dictionary.noVoiceHelp'), type: 'error' });
      return;
    }
    await speakHanzi(word.hanzi, voice, () =>
      showToast({ message: t('dictionary.speechFailed'), type: 'error' }),
    );
  }

  const hasNoVoice = !voiceQuery.isPending && !voiceQuery.data;
  return (
    <IconButton
      icon={hasNoVoice ? 'volume-mute' : 'volume-high'}
      label={t(hasNoVoice ? 'dictionary.noVoice' : 'dictionary.speak')}
      variant={hasNoVoice ? 'neutral' : 'tinted'}
      onPress={() => void speakWord()}
    />
  );
}
