import type { ReactElement } from 'react';

import { AnnotatedText, type AnnotatedTextProps, type AnnotatedToken } from '@/components/ui/annotated-text';
import { useSettingsStore } from '@/features/settings/settings-store';

type LearnerTextProps<Token extends AnnotatedToken> = Omit<AnnotatedTextProps<Token>, 'script'>;

/** AnnotatedText in the learner's script and tone colours. Explanations always keep their pinyin. */
export function LearnerText<Token extends AnnotatedToken>(props: LearnerTextProps<Token>): ReactElement {
  const script = useSettingsStore((settings) => settings.script);
  const showToneColors = useSettingsStore((settings) => settings.showToneColors);

  return <AnnotatedText showToneColors={showToneColors} {...props} script={script} />;
}
