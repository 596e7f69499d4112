import { createTamagui, createTokens } from 'tamagui';

import { colorsByScheme } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout';

export const tamaguiConfig = createTamagui({
  // Tamagui requires a default token named "true" in the size and space groups.
  tokens: createTokens({
    space: { ...spacing, true: spacing.lg },
    size: { true: MIN_TOUCH_SIZE },
    radius: radii,
  }),
  themes: colorsByScheme,
  settings: { disableSSR: true, styleCompat: 'react-native', defaultPosition: 'relative' },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module 'tamagui' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
