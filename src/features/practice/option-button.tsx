import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { radii, spacing } from '@/constants/layout';
import { LearnerText } from '@/features/dictionary/learner-text';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';
import type { TextToken } from '@/lib/api/types';

const statusMarks = {
  correct: { icon: 'checkmark-circle', color: 'successText' },
  incorrect: { icon: 'close-circle', color: 'accentText' },
} as const;

export type OptionStatus = keyof typeof statusMarks;

interface OptionButtonProps {
  option: TextToken;
  /** Null until the question is answered, and then for an option that is neither the answer nor the choice. */
  status: OptionStatus | null;
  isDisabled: boolean;
  onPress: () => void;
}

/** Always shows pinyin, because many characters have a second reading that could be the sung one. */
export function OptionButton({ option, status, isDisabled, onPress }: OptionButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const script = useSettingsStore((settings) => settings.script);
  const mark = status && statusMarks[status];
  const labelParts = [option[script], option.pinyin, status && t(`practice.optionStatus.${status}`)];

  return (
    <ScalePressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors.surface, borderColor: colors[mark?.color ?? 'separator'] },
      ]}
      testID="practice-option"
    >
      <YStack aria-hidden>
        <LearnerText tokens={[option]} />
      </YStack>
      {mark && (
        <Animated.View entering={ZoomIn} style={[styles.mark, { backgroundColor: colors.surface }]}>
          <Icon name={mark.icon} size={24} color={mark.color} />
        </Animated.View>
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 2,
    borderBottomWidth: 5,
    borderRadius: radii.lg,
  },
  // On the corner, where it covers no pinyin.
  mark: { position: 'absolute', top: -spacing.sm, right: -6, borderRadius: radii.pill },
});
