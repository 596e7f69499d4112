import { fireEvent, screen } from '@testing-library/react-native';

import type { Draft } from '@/features/editor/draft/draft-types';
import { SongEditorScreen } from '@/features/editor/song/song-editor-screen';

import { mockDraftServer } from './draft-fixtures';
import { renderScreen } from './render-screen';
import { signInTestUser } from './test-session';

/** Opens the draft as an editor, and returns its server. */
export async function renderEditor(overrides: Partial<Draft> = {}, routeParams: Record<string, string> = {}) {
  const server = mockDraftServer(overrides);
  await signInTestUser({ role: 'editor' });
  renderScreen(<SongEditorScreen />, { routeParams: { id: 'draft-1', ...routeParams } });
  await screen.findByText('Saved');
  return server;
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name }))[0]!);
}
