import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { useTranslation } from '@/hooks/use-translation';

import { IconButton } from './icon-button';
import { LiveText } from './live-text';
import { Row } from './row';

interface StepperRowProps {
  title: string;
  subtitle?: string;
  value: number;
  /** The value with its unit. */
  valueLabel?: string;
  range: { min: number; max: number; step: number };
  onChange: (value: number) => void;
}

export function StepperRow({
  title,
  subtitle,
  value,
  valueLabel = String(value),
  range,
  onChange,
}: StepperRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={
        <XStack alignItems="center" borderRadius="$pill" backgroundColor="$surfaceInset">
          <IconButton
            icon="remove"
            iconSize={18}
            variant="link"
            label={t('common.decrease', { name: title })}
            isDisabled={value <= range.min}
            onPress={() => onChange(Math.max(range.min, value - range.step))}
          />
          <YStack minWidth={52} marginHorizontal={-6} pointerEvents="none">
            <LiveText variant="label" align="center" maxFontSizeMultiplier={1.4}>
              {valueLabel}
            </LiveText>
          </YStack>
          <IconButton
            icon="add"
            iconSize={18}
            variant="link"
            label={t('common.increase', { name: title })}
            isDisabled={value >= range.max}
            onPress={() => onChange(Math.min(range.max, value + range.step))}
          />
        </XStack>
      }
    />
  );
}
