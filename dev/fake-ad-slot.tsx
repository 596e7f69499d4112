import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import type { AdSlot } from '@/lib/services';

function SampleBanner({ isPersonalized }: { isPersonalized: boolean }): ReactElement {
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
        {`Sample ad · ${isPersonalized ? 'personalised' : 'not personalised'}`}
      </Text>
    </YStack>
  );
}

export const fakeAdSlot: AdSlot = { Banner: SampleBanner };
