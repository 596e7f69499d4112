import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';
import { useTranslation } from '@/hooks/use-translation';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { TextInput } from './text-input';

interface SearchFieldProps {
  /** Read by screen readers. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
}

export function SearchField({ label, placeholder, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <XStack alignItems="center" gap="$sm" paddingLeft={14} borderRadius="$md" backgroundColor="$surfaceInset">
      <Icon name="search" size={19} color="textMuted" />
      <YStack flex={1} justifyContent="center">
        {/* A native placeholder has a single font, and this one can mix Latin text with hanzi. */}
        {inputProps.value === '' && (
          <Text aria-hidden color="textMuted" numberOfLines={1} style={styles.placeholder}>
            {placeholder}
          </Text>
        )}
        <TextInput
          accessibilityHint={placeholder}
          role="searchbox"
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
          {...inputProps}
        />
      </YStack>
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={19}
          label={t('common.clearSearch')}
          variant="plain"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </XStack>
  );
}

const styles = StyleSheet.create({
  input: { paddingVertical: spacing.sm },
  placeholder: { position: 'absolute', left: 0, right: 0, fontSize: 16, pointerEvents: 'none' },
});
