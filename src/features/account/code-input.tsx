import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { limits } from '@/lib/api/limits.generated';

// The paste menu needs touches, which iOS withholds below an opacity of 0.01, and on Android a caret.
const INPUT_OPACITY = 0.02;

interface CodeInputProps {
  label: string;
  code: string;
  hasError: boolean;
  onChangeCode: (code: string) => void;
}

/** Accepts pasted text such as "123 456", and the full-width digits of a Chinese keyboard. */
function extractCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, limits.signInCodeLength);
}

/** One real input, so that autofill, paste and screen readers work, laid over a cell for each digit. */
export function CodeInput({ label, code, hasError, onChangeCode }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = hasError ? '$accentText' : '$separator';

  return (
    <YStack position="relative">
      <XStack aria-hidden gap="$sm">
        {Array.from({ length: limits.signInCodeLength }, (_, index) => (
          <YStack
            key={index}
            flex={1}
            flexBasis={0}
            alignItems="center"
            justifyContent="center"
            minHeight={60}
            borderWidth={1.5}
            borderRadius="$sm"
            borderColor={isFocused && index === code.length ? '$text' : idleBorderColor}
            backgroundColor="$surface"
          >
            <Text variant="section">{code[index]}</Text>
          </YStack>
        ))}
      </XStack>
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={(text) => onChangeCode(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoComplete="one-time-code"
        autoFocus
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, { color: 'transparent', opacity: INPUT_OPACITY }]}
      />
    </YStack>
  );
}
