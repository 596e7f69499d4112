import type { ReactElement } from 'react';

import type { AnnotatedTextProps, AnnotatedToken } from '@/components/ui/annotated-text';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useSyncStore } from '@/features/sync/sync-store';
import { useTranslation } from '@/hooks/use-translation';

import { type LevelledWord, useIsWordKnown } from './known-words';
import { LearnerText } from './learner-text';

type LyricTextProps<Token extends AnnotatedToken> = Omit<
  AnnotatedTextProps<Token>,
  'script' | 'size' | 'hasPinyin' | 'isUnderlined' | 'underlineLabel'
>;

/** A lyric line with every display setting applied: size, pinyin that fades, and saved words marked. */
export function LyricText<Token extends AnnotatedToken & LevelledWord>(
  props: LyricTextProps<Token>,
): ReactElement {
  const { t } = useTranslation();
  const entriesByWordId = useSyncStore((state) => state.entriesByWordId);
  const lyricSize = useSettingsStore((settings) => settings.lyricSize);
  const showPinyin = useSettingsStore((settings) => settings.showPinyin);
  const hideKnownPinyin = useSettingsStore((settings) => settings.hideKnownPinyin);
  const isWordKnown = useIsWordKnown();

  return (
    <LearnerText
      {...props}
      size={lyricSize}
      isUnderlined={(token) => entriesByWordId.has(token.wordId ?? '')}
      underlineLabel={t('dictionary.saved')}
      hasPinyin={(token) => showPinyin && !(hideKnownPinyin && isWordKnown(token))}
    />
  );
}
