import { useThemeName } from '@tamagui/core';

import { type Colors, colorsByScheme, type ColorScheme } from '@/constants/colors';

export function useActiveColorScheme(): ColorScheme {
  return useThemeName() === 'dark' ? 'dark' : 'light';
}

/** The active theme's color values, for components that do not accept Tamagui's `$name` tokens. */
export function useColors(): Colors {
  return colorsByScheme[useActiveColorScheme()];
}
