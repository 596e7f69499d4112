import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { XStack } from 'tamagui';

import { useTranslation } from '@/hooks/use-translation';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';

interface SearchFieldProps {
  /** Read by screen readers. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <XStack alignItems="center" gap="$sm" paddingLeft={14} borderRadius="$md" backgroundColor="$surfaceInset">
      <Icon name="search" size={19} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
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

const styles = StyleSheet.create({ input: { flex: 1, minWidth: 0 } });
