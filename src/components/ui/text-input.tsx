import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { fontFamilies, MAX_FONT_SCALE } from '@/constants/typography';
import { useActiveColorScheme, useColors } from '@/hooks/use-colors';
import { splitScriptRuns } from '@/lib/script-runs';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame. Inside a Sheet, focusing it raises the sheet above the keyboard. */
export function TextInput({ onFocus, onBlur, style, ...inputProps }: TextInputProps): ReactElement {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  // BottomSheetTextInput throws outside a sheet; this is the library's documented integration for custom inputs.
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  const hasHanzi = splitScriptRuns(inputProps.value ?? '').some((run) => run.isHanzi);

  return (
    <NativeTextInput
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentText}
      {...inputProps}
      style={[
        styles.input,
        { color: colors.text, fontFamily: fontFamilies[hasHanzi ? 'hanzi' : 'regular'] },
        style,
      ]}
      onFocus={(event) => {
        sheetKeyboardState?.set({ ...sheetKeyboardState.get(), target: event.nativeEvent.target });
        onFocus?.(event);
      }}
      onBlur={(event) => {
        if (sheetKeyboardState && sheetKeyboardState.get().target === event.nativeEvent.target) {
          sheetKeyboardState.set({ ...sheetKeyboardState.get(), target: undefined });
        }
        onBlur?.(event);
      }}
    />
  );
}

const styles = StyleSheet.create({
  // The surrounding field draws the focus indicator.
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: 16,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
