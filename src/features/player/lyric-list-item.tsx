import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/layout';
import { getLineTranslation } from '@/features/dictionary/localized-content';
import { LyricText } from '@/features/dictionary/lyric-text';
import { playback } from '@/features/playback/playback';
import { usePositionStore } from '@/features/playback/position-store';
import { selectPublishedSongId, useSongStore } from '@/features/playback/song-store';
import { useSettingsStore } from '@/features/settings/settings-store';
import { openLineScreen } from '@/features/tutor/line-navigation';
import { useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';
import type { LyricLine } from '@/lib/api/types';

export interface WordPosition {
  lineIndex: number;
  tokenIndex: number;
}

interface LyricListItemProps {
  line: LyricLine;
  lineIndex: number;
  /** The word that the Word Sheet shows, when it is in this line. */
  selectedTokenIndex: number | null;
  onWordPress: (position: WordPosition) => void;
}

/** Subscribes to the position itself, so a tick renders only the rows whose highlight changes. */
export const LyricListItem = memo(function LyricListItem({
  line,
  lineIndex,
  selectedTokenIndex,
  onWordPress,
}: LyricListItemProps): ReactElement {
  const { t, language } = useTranslation();
  const colors = useColors();
  const showTranslation = useSettingsStore((settings) => settings.showTranslation);
  const showToneColors = useSettingsStore((settings) => settings.showToneColors);
  const sungTokenCount = usePositionStore((position) =>
    position.lineIndex === lineIndex ? position.sungTokenCount : null,
  );
  const isCurrent = sungTokenCount !== null;
  const isEmphasized = isCurrent || selectedTokenIndex !== null;
  // Tone colours need their full contrast: no dimming, and a neutral background.
  const isDimmed = !isEmphasized && !showToneColors;
  const emphasisColor = showToneColors ? colors.surface : colors.accentTint;
  const translation = showTranslation ? getLineTranslation(line, language) : '';
  const label = t('player.replayLine', { number: lineIndex + 1 });
  const currentLabel = t('player.replayCurrentLine', { number: lineIndex + 1 });

  function openGrammar(): void {
    const isPublished = selectPublishedSongId(useSongStore.getState()) !== null;
    if (isPublished) openLineScreen('/grammar', line);
  }

  function isHighlighted(_token: unknown, tokenIndex: number): boolean {
    return selectedTokenIndex === null
      ? tokenIndex < (sungTokenCount ?? 0)
      : tokenIndex === selectedTokenIndex;
  }

  return (
    // Without collapsable={false}, each change of opacity would move the native children to another parent.
    <View
      collapsable={false}
      testID={`lyric-line-${lineIndex}`}
      style={[styles.row, isDimmed && styles.dimmed]}
    >
      {/* A sibling behind the words, not their parent: screen readers cannot reach nested buttons. */}
      <Pressable
        role="button"
        aria-label={isCurrent ? currentLabel : label}
        onPress={() => playback.playRange(line)}
        onLongPress={openGrammar}
        accessibilityActions={[{ name: 'longpress', label: t('grammar.openLine') }]}
        onAccessibilityAction={openGrammar}
        style={({ pressed }) => [
          styles.background,
          (isEmphasized || pressed) && { backgroundColor: emphasisColor },
        ]}
      >
        <View collapsable={false} style={!isCurrent && styles.hidden}>
          <Icon name="refresh" size={16} color="textMuted" />
        </View>
      </Pressable>
      <LyricText
        tokens={line.tokens}
        isHighlighted={isHighlighted}
        onTokenPress={(tokenIndex) => onWordPress({ lineIndex, tokenIndex })}
        onTokenLongPress={openGrammar}
      />
      {translation !== '' && (
        <View style={styles.translation}>
          <Text variant="label" weight="regular" align="center" maxFontSizeMultiplier={1.6}>
            {translation}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.md, paddingHorizontal: spacing.sm, paddingVertical: 10 },
  background: {
    position: 'absolute',
    // The gap separates the tints of two emphasized lines.
    top: 1,
    right: 0,
    bottom: 1,
    left: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 10,
    borderRadius: radii.lg,
  },
  dimmed: { opacity: 0.66 },
  hidden: { opacity: 0 },
  // On a View, because Android ignores pointerEvents on a Text.
  translation: { marginTop: 2, paddingHorizontal: 20, pointerEvents: 'none' },
});
