import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedRow } from '@/components/ui/segmented-row';
import { StepperRow } from '@/components/ui/stepper-row';
import { AccountSection } from '@/features/account/account-section';
import { AdRemovalSection } from '@/features/ads/ad-removal-section';
import { useTranslation } from '@/hooks/use-translation';

import { DisplayOptions } from './display-options';
import { updateSettings, useSettingsStore } from './settings-store';

const THEMES = ['system', 'light', 'dark'] as const;
const NEW_CARDS_RANGE = { min: 5, max: 100, step: 5 };

/** Each language is named in itself, so that it can be found from the other. */
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettingsStore();

  return (
    <Screen>
      <ScreenHeader variant="large" title={t('common.tabs.settings')} />
      <ScreenScrollView>
        <AccountSection />
        <CardGroup title={t('settings.appearance')}>
          <SegmentedRow
            label={t('settings.theme.label')}
            options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
          />
          <SegmentedRow
            label={t('settings.language')}
            options={LANGUAGE_OPTIONS}
            value={settings.uiLanguage}
            onChange={(uiLanguage) => updateSettings({ uiLanguage })}
          />
        </CardGroup>
        <DisplayOptions />
        <CardGroup title={t('settings.learning')}>
          <StepperRow
            title={t('settings.newCards.label')}
            subtitle={t('settings.newCards.hint')}
            range={NEW_CARDS_RANGE}
            value={settings.newCardsPerDay}
            onChange={(newCardsPerDay) => updateSettings({ newCardsPerDay })}
          />
        </CardGroup>
        <AdRemovalSection />
        <CardGroup>
          <Row
            icon="information-circle"
            title={t('settings.about')}
            onPress={() => router.navigate('/about')}
          />
        </CardGroup>
      </ScreenScrollView>
    </Screen>
  );
}
