import { type ReactElement, useState } from 'react';

import { Dock } from '@/components/ui/dock';
import { NowPlayingBar } from '@/features/player/now-playing-bar';
import { PlaylistScreen } from '@/features/playlists/playlist-screen';
import { DockHeightContext } from '@/hooks/use-bottom-inset';

export default function PlaylistRoute(): ReactElement {
  const [dockHeight, setDockHeight] = useState(0);

  return (
    <DockHeightContext value={dockHeight}>
      <PlaylistScreen />
      <Dock onHeightChange={setDockHeight}>
        <NowPlayingBar />
      </Dock>
    </DockHeightContext>
  );
}
