import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { CardGroup } from '@/components/ui/card';
import { CoverImage } from '@/components/ui/cover-image';
import { Row } from '@/components/ui/row';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { radii } from '@/constants/layout';
import { useSongNames } from '@/features/settings/use-song-names';
import { useTranslation } from '@/hooks/use-translation';
import type { Song } from '@/lib/api/types';

export function PracticeIntro({ song, onStart }: { song: Song; onStart: () => void }): ReactElement {
  const { t } = useTranslation();
  const { titleHanzi } = useSongNames(song);

  return (
    <>
      <ScreenScrollView tabIndex={0} contentContainerStyle={{ justifyContent: 'center' }}>
        <YStack alignItems="center" gap="$xs">
          <YStack width="48%" maxWidth={200} marginBottom="$md">
            <CoverImage url={song.artworkUrl} borderRadius={radii.xl} />
          </YStack>
          <Text role="heading" variant="section" align="center">
            {t('practice.intro.title')}
          </Text>
          <Text color="textMuted" align="center" numberOfLines={2}>
            {`${titleHanzi} · ${song.title}`}
          </Text>
        </YStack>
        <CardGroup>
          <Row icon="headset" title={t('practice.intro.listen')} />
          <Row icon="grid" title={t('practice.intro.pick')} />
          <Row icon="bookmark" title={t('practice.intro.saved')} />
        </CardGroup>
      </ScreenScrollView>
      <ScreenFooter>
        <Button icon="play" label={t('practice.intro.start')} onPress={onStart} />
      </ScreenFooter>
    </>
  );
}
