import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { CardGroup } from '@/components/ui/card';
import { CoverImage } from '@/components/ui/cover-image';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { radii } from '@/constants/layout';
import { useSongNames } from '@/features/settings/use-song-names';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useTranslation } from '@/hooks/use-translation';
import type { Song } from '@/lib/api/types';

import { SummaryLayout } from './summary-layout';

export function PracticeIntro({ song, onStart }: { song: Song; onStart: () => void }): ReactElement {
  const { t } = useTranslation();
  const { titleHanzi } = useSongNames(song);
  const isShortWindow = useIsShortWindow();

  return (
    <SummaryLayout
      summary={
        <>
          <YStack width="48%" maxWidth={isShortWindow ? 112 : 200} marginBottom="$sm">
            <CoverImage url={song.artworkUrl} borderRadius={radii.xl} />
          </YStack>
          <Text role="heading" variant="section" align="center">
            {t('practice.intro.title')}
          </Text>
          <Text color="textMuted" align="center" numberOfLines={2}>
            {`${titleHanzi} · ${song.title}`}
          </Text>
        </>
      }
      details={
        <CardGroup>
          <Row icon="headset" title={t('practice.intro.listen')} />
          <Row icon="grid" title={t('practice.intro.pick')} />
          <Row icon="bookmark" title={t('practice.intro.saved')} />
        </CardGroup>
      }
    >
      <Button icon="play" label={t('practice.intro.start')} onPress={onStart} />
    </SummaryLayout>
  );
}
