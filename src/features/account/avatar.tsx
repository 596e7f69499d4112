import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface AvatarProps {
  /** Without a name, the avatar shows a person icon. */
  name?: string;
  size: number;
}

export function Avatar({ name = '', size }: AvatarProps): ReactElement {
  const [initial] = splitGraphemes(name);

  return (
    <YStack
      aria-hidden
      alignItems="center"
      justifyContent="center"
      width={size}
      height={size}
      borderRadius="$pill"
      backgroundColor={initial ? '$accentFill' : '$accentTint'}
    >
      {initial ? (
        <Text
          weight="bold"
          color="onFill"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.48} color="accentText" />
      )}
    </YStack>
  );
}
