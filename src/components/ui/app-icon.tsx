import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const CORNER_RADIUS_RATIO = 0.25;

/** Always decorative: a heading beside it names the screen or the app. */
export function AppIcon({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Image
        source={require('../../../assets/images/icon.png')}
        style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
      />
    </View>
  );
}
