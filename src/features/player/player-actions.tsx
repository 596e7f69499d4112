import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { selectPublishedSongId, useSongStore } from '@/features/playback/song-store';
import { updateSettings, useSettingsStore } from '@/features/settings/settings-store';
import { openLineScreen } from '@/features/tutor/line-navigation';
import { useTranslation } from '@/hooks/use-translation';

import { PanelButton } from './panel-button';
import { useCurrentLineGetter } from './use-current-line-getter';

/** The bottom row of the control panel. */
export function PlayerActions({ onPlaylistPress }: { onPlaylistPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const showPinyin = useSettingsStore((settings) => settings.showPinyin);
  const isPublished = useSongStore(selectPublishedSongId) !== null;
  const getCurrentLine = useCurrentLineGetter();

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
        <>
          <PanelButton
            icon="sparkles-outline"
            label={t('grammar.title')}
            isDisabled={!getCurrentLine}
            onPress={() => getCurrentLine && openLineScreen('/grammar', getCurrentLine())}
          >
            {t('grammar.title')}
          </PanelButton>
          <PanelButton icon="add" label={t('playlists.add.title')} onPress={onPlaylistPress}>
            {t('playlists.title')}
          </PanelButton>
        </>
      )}
    </XStack>
  );
}
