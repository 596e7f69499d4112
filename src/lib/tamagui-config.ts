import { createTamagui, createTokens } from '@tamagui/core';

import { colorsByScheme } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

export const tamaguiConfig = createTamagui({
  // Tamagui requires these four groups, each with a default token named "true".
  tokens: createTokens({
    space: { ...spacing, true: spacing.lg },
    size: { ...spacing, true: spacing.lg },
    radius: { ...radii, true: radii.md },
    zIndex: { true: 0 },
  }),
  themes: colorsByScheme,
  settings: { disableSSR: true, styleCompat: 'react-native', defaultPosition: 'relative' },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
