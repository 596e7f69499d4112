import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import type { AdSlot } from '@/lib/services';

import { useDevelopmentStrings } from './strings';

function SampleBanner({ isPersonalized }: { isPersonalized: boolean }): ReactElement {
  const { ad } = useDevelopmentStrings();

  return (
    <YStack
      testID="ad-banner"
      alignSelf="center"
      justifyContent="center"
      width="100%"
      maxWidth={320}
      height={50}
      borderRadius="$sm"
      backgroundColor="$surface"
    >
      <Text variant="footnote" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
        {isPersonalized ? ad.personalized : ad.generic}
      </Text>
    </YStack>
  );
}

export const fakeAdSlot: AdSlot = { Banner: SampleBanner };
