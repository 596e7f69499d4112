import { createDraftLine } from '@test/draft-fixtures';
import { createErrorResponse, mockApiRoute } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { pressButton, renderEditor } from '@test/song-editor-fixture';
import { signInTestUser } from '@test/test-session';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { onlineManager } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';

import { limits } from '@/lib/api/limits.generated';

import { SongEditorScreen } from './song-editor-screen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('refuses a learner', async () => {
  await signInTestUser();
  renderScreen(<SongEditorScreen />, { routeParams: { id: 'draft-1' } });

  expect(screen.getByText('For editors only')).toBeOnTheScreen();
});

it('shows a problem on its line and disables Publish', async () => {
  await renderEditor({
    lines: [createDraftLine('a', { startMs: 0, endMs: 2400 }), createDraftLine('b', { startMs: 2000 })],
    problems: [
      { code: 'overlap', field: 'startMs', lineId: 'b', lineNumber: 2, params: { otherLineNumber: 1 } },
    ],
  });

  expect(await screen.findByTestId('draft-line-1')).toHaveTextContent(/Starts 0.4 s before line 1 ends/);
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

it('enables Publish only once the server has validated an edit', async () => {
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Artist'), '陈晨');

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled());
});

it('marks an empty field of a new draft once its problem is opened', async () => {
  await renderEditor({ artist: '', problems: [{ code: 'required', field: 'artist', params: {} }] });
  expect(screen.queryByRole('alert')).toBeNull();

  await pressButton('1 problem');
  await pressButton('Enter the artist');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the artist');
});

it('marks text that is too long to save', async () => {
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Artist'), '陈'.repeat(101));

  expect(screen.getByText('Use at most 100 characters')).toBeOnTheScreen();
});

it('saves on leaving', async () => {
  const server = await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Artist'), '陈晨');

  screen.unmount();

  await waitFor(() => expect(server.draft.artist).toBe('陈晨'));
});

it('polls a conversion and shows why it failed', async () => {
  const server = await renderEditor({ isConverting: true });

  server.draft = { ...server.draft, isConverting: false, conversionErrorCode: 'audio_too_long' };

  expect(await screen.findByText('That recording is too long for a song.')).toBeOnTheScreen();
});

it('offers a way back from a deleted draft', async () => {
  mockApiRoute('GET /editor/songs/draft-1', () => createErrorResponse(404, 'not_found'));
  await signInTestUser({ role: 'editor' });

  renderScreen(<SongEditorScreen />, { routeParams: { id: 'draft-1' } });

  expect(await screen.findByText('Draft not found')).toBeOnTheScreen();
});

it('saves when the connection returns', async () => {
  const server = await renderEditor();
  server.isReachable = false;
  act(() => onlineManager.setOnline(false));
  fireEvent.changeText(screen.getByLabelText('Artist'), '陈晨');
  await screen.findByText('Not saved');

  server.isReachable = true;
  act(() => onlineManager.setOnline(true));

  await screen.findByText('Saved');
  expect(server.draft.artist).toBe('陈晨');
});

it('refuses an oversized recording and keeps the audio', async () => {
  await renderEditor();
  const asset = { uri: 'file:///song.wav', name: 'song.wav', size: limits.audioBytes + 1, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  await pressButton(/^Audio/);

  await screen.findAllByText(/too large/);
  expect(screen.getByText('1:00 · Tap to replace')).toBeOnTheScreen();
});

it('leads from the checklist to the first untimed line', async () => {
  await renderEditor({ lines: [createDraftLine('a', { startMs: 0 }), createDraftLine('b')] });
  fireEvent.press(screen.getByRole('radio', { name: 'Preview' }));

  await pressButton(/^Lines without a time/);

  expect(await screen.findByTestId('draft-line-1')).toHaveTextContent(/Tap along from here/);
});
