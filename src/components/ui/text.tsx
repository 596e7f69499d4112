import { Children, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  CHINESE_LANGUAGE_PROPS,
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  type TextVariantStyle,
  textVariants,
} from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { splitScriptRuns } from '@/lib/script-runs';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

/** Themed text. Hanzi use the bundled Chinese font, because a system fallback may draw Japanese forms. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  const {
    weight: variantWeight,
    maxFontScale = MAX_FONT_SCALE,
    ...metrics
  }: TextVariantStyle = textVariants[variant];
  const isChinese = typeof children === 'string' && isOnlyHanzi(children);
  const fontFamily = fontFamilies[isChinese ? 'hanzi' : (weight ?? variantWeight)];

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...(isChinese && CHINESE_LANGUAGE_PROPS)}
      {...textProps}
      style={[styles.text, metrics, { fontFamily, color: colors[color], textAlign: align }, style]}
    >
      {isChinese ? children : Children.map(children, wrapHanziRuns)}
    </NativeText>
  );
}

function isOnlyHanzi(text: string): boolean {
  return text.trim() !== '' && splitScriptRuns(text).every((run) => run.isHanzi || run.text.trim() === '');
}

function wrapHanziRuns(child: ReactNode): ReactNode {
  if (typeof child !== 'string') return child;

  return splitScriptRuns(child).map((run, index) =>
    run.isHanzi ? (
      <NativeText key={index} {...CHINESE_LANGUAGE_PROPS} style={styles.hanzi}>
        {run.text}
      </NativeText>
    ) : (
      run.text
    ),
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  hanzi: { fontFamily: fontFamilies.hanzi },
});
