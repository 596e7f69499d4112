import type { ReactElement } from 'react';

import type { AnnotatedTextProps, AnnotatedToken } from '@/components/ui/annotated-text';
import { useSettingsStore } from '@/features/settings/settings-store';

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
  const lyricSize = useSettingsStore((settings) => settings.lyricSize);
  const showPinyin = useSettingsStore((settings) => settings.showPinyin);
  const hideKnownPinyin = useSettingsStore((settings) => settings.hideKnownPinyin);
  const isWordKnown = useIsWordKnown();

  return (
    <LearnerText
      {...props}
      size={lyricSize}
      hasPinyin={(token) => showPinyin && !(hideKnownPinyin && isWordKnown(token))}
    />
  );
}
