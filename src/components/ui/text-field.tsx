import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { countCharacters } from '@/lib/count-characters';

import { Icon } from './icon';
import { LiveText } from './live-text';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** Shows a counter. Longer text is kept, so that pasting loses nothing; the form must reject it. */
  characterLimit?: number;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.text : colors.separator;

  return (
    <YStack gap={6}>
      <XStack justifyContent="space-between" alignItems="flex-end" gap="$md" paddingHorizontal="$xs">
        <Text variant="label" color="textMuted" style={styles.shrinkable}>
          {label}
        </Text>
        {characterLimit !== undefined && <CharacterCounter text={inputProps.value} limit={characterLimit} />}
      </XStack>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { backgroundColor: colors.surface, borderColor: error ? colors.accentText : idleBorderColor },
          style,
        ]}
      />
      {error ? <FieldError message={error} /> : null}
      {!error && hint !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {hint}
        </Text>
      )}
    </YStack>
  );
}

interface FieldErrorProps {
  message: string;
  /** For the rows of a list, which would otherwise be announced as they scroll into view. */
  isSilent?: boolean;
}

export function FieldError({ message, isSilent = false }: FieldErrorProps): ReactElement {
  const MessageText = isSilent ? Text : LiveText;

  return (
    <XStack alignItems="center" gap={6} paddingHorizontal="$xs">
      <Icon name="alert-circle" size={16} color="accentText" />
      <MessageText role="alert" variant="caption" color="accentText" style={styles.shrinkable}>
        {message}
      </MessageText>
    </XStack>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const characterCount = countCharacters(text);

  return (
    <Text variant="footnote" color={characterCount > limit ? 'accentText' : 'textMuted'}>
      {`${characterCount}/${limit}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  multiline: { minHeight: 104, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
  hint: { paddingHorizontal: spacing.xs },
  shrinkable: { flexShrink: 1 },
});
