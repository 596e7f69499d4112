import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AnnotatedText } from '@/components/ui/annotated-text';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';

import { AuditionButton } from '../audio/audition-button';
import { isAiDrafted } from '../draft/line-edits';
import { hasCurrentTokens, toWrittenTokens } from '../draft/token-edits';
import { LineProblems, type LineRowProps, LineTimes } from '../line-parts';

interface LyricLineRowProps extends LineRowProps {
  onPress: () => void;
  onTokenPress: (tokenIndex: number) => void;
}

/** The row's button lies behind its content, because a button cannot contain the words' buttons. */
export function LyricLineRow({ onPress, onTokenPress, ...rowProps }: LyricLineRowProps): ReactElement {
  const { session, line, index } = rowProps;
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={t('lyricEditor.editLine', { number: index + 1 })}
        onPress={onPress}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          pressed && { backgroundColor: colors.surfaceInset },
        ]}
      />
      <View style={styles.content}>
        <View style={styles.inert}>
          <LineTimes {...rowProps} />
        </View>
        {hasCurrentTokens(line) ? (
          <AnnotatedText
            tokens={toWrittenTokens(line)}
            size="small"
            align="left"
            underlineLabel={t('wordEditor.uncertain')}
            onTokenPress={onTokenPress}
          />
        ) : (
          <View style={styles.inert}>
            <Text variant="section">{line.hanzi}</Text>
          </View>
        )}
        <View style={[styles.details, styles.inert]}>
          {[line.translationEn, line.translationEs].filter(Boolean).map((translation, translationIndex) => (
            <Text key={translationIndex} variant="caption" color="textMuted">
              {translation}
            </Text>
          ))}
          {isAiDrafted(line) && (
            <View style={styles.badge}>
              <Badge variant="info" icon="sparkles" label={t('lyricEditor.aiDraft')} />
            </View>
          )}
          <LineProblems {...rowProps} />
        </View>
      </View>
      <AuditionButton session={session} lineIndex={index} variant="plain" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: 10,
  },
  content: { flex: 1, gap: 2, pointerEvents: 'box-none' },
  details: { gap: 2 },
  badge: { alignSelf: 'flex-start' },
  inert: { pointerEvents: 'none' },
});
