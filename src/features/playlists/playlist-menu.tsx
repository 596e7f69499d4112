import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/components/ui/action-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import type { Playlist } from '@/features/sync/engine/sync-types';
import { changePlaylist, deletePlaylist } from '@/features/sync/playlist-actions';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/lib/navigate-back';

import { PlaylistNameForm } from './playlist-name-form';

/** The header's "…" button, with the sheets that rename and delete the playlist. */
export function PlaylistMenu({ playlist }: { playlist: Playlist }): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'actions' | 'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function confirmDelete(): void {
    closeSheet();
    // In the other order, the screen would show "Playlist not found" while it closes.
    navigateBack();
    void deletePlaylist(playlist.id);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('playlists.options')}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
        title={playlist.name}
        actions={[
          { label: t('playlists.rename'), icon: 'pencil', onPress: () => setOpenSheet('rename') },
          {
            label: t('playlists.delete'),
            icon: 'trash',
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <Sheet isOpen={openSheet === 'rename'} onClose={closeSheet} title={t('playlists.rename')}>
        <PlaylistNameForm
          initialName={playlist.name}
          submitLabel={t('common.save')}
          saveName={(name) => changePlaylist(playlist.id, { type: 'rename', name })}
          onSaved={closeSheet}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={t('playlists.deleteTitle', { name: playlist.name })}
        message={t('playlists.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDelete}
      />
    </>
  );
}
