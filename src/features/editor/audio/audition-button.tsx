import type { ReactElement } from 'react';

import type { ButtonVariant } from '@/components/ui/button-variants';
import { IconButton } from '@/components/ui/icon-button';
import { playback } from '@/features/playback/playback';
import { useTranslation } from '@/hooks/use-translation';

import type { DraftSession } from '../draft/draft-session';
import { getLineRange } from '../draft/timing-edits';
import { useDraftLines } from '../draft/use-draft-session';
import { useAudioDuration } from './use-draft-audio';

interface AuditionButtonProps {
  session: DraftSession;
  lineIndex: number;
  variant?: ButtonVariant;
}

/** Plays one line. Renders nothing without audio or for an untimed line. */
export function AuditionButton({
  session,
  lineIndex,
  variant = 'tinted',
}: AuditionButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const durationMs = useAudioDuration(session);
  const range = getLineRange(useDraftLines(session), lineIndex, durationMs);
  if (durationMs === 0 || !range) return null;

  return (
    <IconButton
      icon={variant === 'plain' ? 'play-outline' : 'play'}
      iconSize={18}
      variant={variant}
      label={t('lyricEditor.playLine', { number: lineIndex + 1 })}
      onPress={() => playback.playRange(range)}
    />
  );
}
