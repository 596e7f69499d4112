import { type BottomTabNavigationOptions, Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useState } from 'react';

import { Dock } from '@/components/ui/dock';
import { Icon, type IconName } from '@/components/ui/icon';
import { TAB_BAR_HEIGHT, TabBar } from '@/components/ui/tab-bar';
import { useSessionStore } from '@/features/account/session-store';
import { NowPlayingBar } from '@/features/player/now-playing-bar';
import { DockHeightContext } from '@/hooks/use-bottom-inset';
import { useTranslation } from '@/hooks/use-translation';

function createTabOptions(title: string, selectedIcon: IconName, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon name={focused ? selectedIcon : icon} size={size} color={focused ? 'accentText' : 'textMuted'} />
    ),
  };
}

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const isEditor = useSessionStore(({ user }) => user?.role === 'editor');
  const [dockHeight, setDockHeight] = useState(TAB_BAR_HEIGHT);

  return (
    <DockHeightContext value={dockHeight}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => (
          <Dock onHeightChange={setDockHeight}>
            <NowPlayingBar />
            <TabBar {...tabBarProps} />
          </Dock>
        )}
      >
        <Tabs.Screen
          name="index"
          options={createTabOptions(t('common.tabs.library'), 'musical-notes', 'musical-notes-outline')}
        />
        <Tabs.Screen
          name="vocabulary"
          options={createTabOptions(t('common.tabs.vocabulary'), 'albums', 'albums-outline')}
        />
        <Tabs.Screen
          name="playlists"
          options={createTabOptions(t('common.tabs.playlists'), 'list', 'list-outline')}
        />
        <Tabs.Protected guard={isEditor}>
          <Tabs.Screen
            name="editor"
            options={createTabOptions(t('common.tabs.editor'), 'create', 'create-outline')}
          />
        </Tabs.Protected>
        <Tabs.Screen
          name="settings"
          options={createTabOptions(t('common.tabs.settings'), 'settings', 'settings-outline')}
        />
      </Tabs>
    </DockHeightContext>
  );
}
