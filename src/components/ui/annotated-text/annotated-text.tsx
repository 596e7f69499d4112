import { Fragment, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { CHINESE_LANGUAGE_PROPS } from '@/constants/typography';
import { useActiveColorScheme } from '@/hooks/use-colors';
import { joinTokenText, type Script } from '@/lib/token-text';

import { AnnotatedWord } from './annotated-word';
import { BlankWord } from './blank-word';
import { CellText, ColorStyleContext, colorStylesByScheme } from './cell-text';
import { type AnnotatedToken, groupIntoClusters, type TextSegment } from './text-clusters';
import type { AnnotatedTextSize } from './text-sizes';

type TokenPredicate<Token> = (token: Token, tokenIndex: number) => boolean;

export interface AnnotatedTextProps<Token extends AnnotatedToken> {
  tokens: readonly Token[];
  size?: AnnotatedTextSize;
  script?: Script;
  align?: 'left' | 'center';
  color?: ColorName;
  showToneColors?: boolean;
  /** The default shows pinyin above every word. */
  hasPinyin?: TokenPredicate<Token>;
  isHighlighted?: TokenPredicate<Token>;
  /** Marks saved words. A token with isLowConfidence is marked without it. */
  isUnderlined?: TokenPredicate<Token>;
  /** Tells screen readers what an underline or a low-confidence mark means. */
  underlineLabel?: string;
  /** Makes each word a button. Touches anywhere else pass through to the view behind. */
  onTokenPress?: (tokenIndex: number) => void;
  onTokenLongPress?: (tokenIndex: number) => void;
}

/** Draws Chinese text with each syllable centred above its character. */
export function AnnotatedText<Token extends AnnotatedToken>({
  tokens,
  size = 'medium',
  script = 'simplified',
  align = 'center',
  color = 'text',
  showToneColors = false,
  hasPinyin,
  isHighlighted,
  isUnderlined,
  underlineLabel,
  onTokenPress,
  onTokenLongPress,
}: AnnotatedTextProps<Token>): ReactElement {
  const colorScheme = useActiveColorScheme();
  const clusters = useMemo(() => groupIntoClusters(tokens, script), [tokens, script]);

  function renderSegment({ tokenIndex, text }: TextSegment, segmentIndex: number): ReactElement | null {
    const token = tokens[tokenIndex];
    if (!token) return null;
    if (token.isBlank) return <BlankWord key={segmentIndex} size={size} />;
    const isTokenHighlighted = isHighlighted?.(token, tokenIndex) ?? false;
    // Tone colours take the text colour, so the highlight becomes a background.
    const colorName = isTokenHighlighted && !showToneColors ? 'accentText' : color;

    return (
      <ColorStyleContext key={segmentIndex} value={colorStylesByScheme[colorScheme][colorName]}>
        {token.pinyin === '' ? (
          <View style={styles.plainText}>
            <CellText variant="hanzi" size={size}>
              {text}
            </CellText>
          </View>
        ) : (
          <AnnotatedWord
            token={token}
            tokenIndex={tokenIndex}
            text={text}
            size={size}
            colorScheme={colorScheme}
            showPinyin={hasPinyin?.(token, tokenIndex) ?? true}
            showToneColors={showToneColors}
            hasBackground={isTokenHighlighted && showToneColors}
            isUnderlined={isUnderlined?.(token, tokenIndex) ?? false}
            underlineLabel={underlineLabel}
            onPress={onTokenPress}
            onLongPress={onTokenLongPress}
          />
        )}
      </ColorStyleContext>
    );
  }

  // Without buttons, a screen reader reads the line as one sentence rather than cell by cell.
  // Buttons set their own language: in react-native-web, a view with `lang` renders all its descendants with it.
  const sentenceProps = !onTokenPress && {
    ...CHINESE_LANGUAGE_PROPS,
    accessible: true,
    role: 'group' as const,
    'aria-label': joinTokenText(tokens, script),
  };

  return (
    <View {...sentenceProps} style={[styles.line, align === 'center' && styles.centered]}>
      {clusters.map((cluster, clusterIndex) =>
        cluster.length === 1 ? (
          <Fragment key={clusterIndex}>{cluster.map(renderSegment)}</Fragment>
        ) : (
          <View key={clusterIndex} style={styles.cluster}>
            {cluster.map(renderSegment)}
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    rowGap: 4,
    pointerEvents: 'box-none',
  },
  centered: { justifyContent: 'center' },
  cluster: {
    flexDirection: 'row',
    // Wraps only when the cluster alone is wider than the row.
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    maxWidth: '100%',
    pointerEvents: 'box-none',
  },
  // The margin equals a word's underline, so both share a baseline. Android applies pointerEvents only to a View.
  plainText: { flexShrink: 1, marginBottom: 2, pointerEvents: 'none' },
});
