import { YStack } from '@tamagui/stacks';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { AppIcon } from '@/components/ui/app-icon';
import { Card, CardGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast';
import { useTranslation } from '@/hooks/use-translation';

const CREDITS = [
  { key: 'dictionary', name: 'CC-CEDICT', url: 'https://cc-cedict.org' },
  { key: 'hsk', name: 'HSK 1–6', url: 'https://github.com/peterolson/chinese-lexicon' },
  { key: 'tatoeba', name: 'Tatoeba', url: 'https://tatoeba.org' },
  { key: 'voice', name: 'gcin-voice', url: 'https://packages.debian.org/stable/gcin-voice' },
  { key: 'soundFont', name: 'FluidR3', url: 'https://packages.debian.org/stable/fluid-soundfont-gm' },
  { key: 'inter', name: 'Inter', url: 'https://rsms.me/inter' },
  { key: 'noto', name: 'Noto Sans SC', url: 'https://github.com/notofonts/noto-cjk' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScreenScrollView>
        <YStack alignItems="center" gap="$xs" paddingTop="$lg">
          <YStack paddingBottom="$sm">
            <AppIcon size={88} />
          </YStack>
          <Text variant="title">Tonelark</Text>
          <Text align="center">{t('about.tagline')}</Text>
          <Text variant="caption" color="textMuted">
            {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </YStack>
        <CardGroup title={t('about.recordingsTitle')}>
          <Card>
            <Text>{t('about.recordings')}</Text>
          </Card>
        </CardGroup>
        <CardGroup title={t('about.creditsTitle')}>
          {CREDITS.map(({ key, name, url }) => (
            <Row
              key={key}
              title={name}
              subtitle={t(`about.credits.${key}`)}
              trailing={<Icon name="open-outline" size={18} color="textMuted" />}
              onPress={() => openURL(url).catch(showErrorToast)}
            />
          ))}
        </CardGroup>
      </ScreenScrollView>
    </Screen>
  );
}
