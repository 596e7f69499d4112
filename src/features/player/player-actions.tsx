import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { selectPublishedSongId, useSongStore } from '@/features/playback/song-store';
import { updateSettings, useSettingsStore } from '@/features/settings/settings-store';
import { useTranslation } from '@/hooks/use-translation';

import { PanelButton } from './panel-button';

/** The bottom row of the control panel. */
export function PlayerActions({ onPlaylistPress }: { onPlaylistPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const showPinyin = useSettingsStore((settings) => settings.showPinyin);
  const isPublished = useSongStore(selectPublishedSongId) !== null;

  return (
    <XStack justifyContent="space-evenly">
      <PanelButton
        label={t('player.pinyin')}
        isOn={showPinyin}
        onPress={() => updateSettings({ showPinyin: !showPinyin })}
      >
        {`拼 ${t('player.pinyin')}`}
      </PanelButton>
      {isPublished && (
        <PanelButton icon="add" label={t('playlists.add.title')} onPress={onPlaylistPress}>
          {t('playlists.title')}
        </PanelButton>
      )}
    </XStack>
  );
}
