import { YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '@/constants/layout';
import { resolveMediaUrl } from '@/lib/api/client';

import { Icon } from './icon';

interface CoverImageProps {
  /** A media URL from the API. A note icon shows while it loads, when it fails and when it is absent. */
  url: string | null | undefined;
  /** Side length in points; the default fills the parent's width. */
  size?: number;
  borderRadius?: number;
}

export function CoverImage({ url, size, borderRadius = radii.sm }: CoverImageProps): ReactElement {
  return (
    <YStack
      aria-hidden
      alignItems="center"
      justifyContent="center"
      width={size ?? '100%'}
      aspectRatio={1}
      borderRadius={borderRadius}
      overflow="hidden"
      backgroundColor="$surfaceInset"
    >
      <Icon name="musical-notes" size={size === undefined ? 40 : size * 0.4} color="textMuted" />
      {url ? (
        <Image
          alt=""
          source={resolveMediaUrl(url)}
          recyclingKey={url}
          cachePolicy="memory-disk"
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </YStack>
  );
}
