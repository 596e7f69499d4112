import { createDraft } from '@test/draft-fixtures';
import { mockApiRoute } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { pressButton } from '@test/song-editor-fixture';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { EditorScreen } from './editor-screen';

const request = {
  id: 'request-1',
  title: '纸飞机',
  artist: '林小雨',
  status: 'pending',
  voters: ['a', 'b'],
  notes: [],
};

function mockList(path: string, items: unknown[]) {
  mockApiRoute(`GET /editor/${path}`, () => ({ items, nextCursor: null }));
}

function renderSection(name: string) {
  renderScreen(<EditorScreen />);
  fireEvent.press(screen.getByRole('radio', { name }));
}

it('opens the draft of an accepted request', async () => {
  mockList('requests', [request]);
  mockApiRoute('POST /editor/requests/request-1/accept', () => ({ ...request, songId: 'draft-1' }));
  renderSection('Requests');

  await pressButton('Accept');

  await waitFor(() =>
    expect(router.navigate).toHaveBeenCalledWith({
      pathname: '/editor/song/[id]',
      params: { id: 'draft-1' },
    }),
  );
});

it('rejects a request only with a reason', async () => {
  mockList('requests', [request]);
  const rejectRoute = mockApiRoute('POST /editor/requests/request-1/reject', () => request);
  renderSection('Requests');
  await pressButton('Reject');
  await pressButton('Reject request');
  await screen.findByText('Enter a reason');
  mockList('requests', []);

  fireEvent.changeText(screen.getByLabelText('Reason'), 'No licence');
  await pressButton('Reject request');

  await screen.findByText('No open requests');
  expect(rejectRoute.mock.calls.map(([{ body }]) => body)).toEqual([{ reason: 'No licence' }]);
});

it('opens the line of a timing report in the timing tab', async () => {
  mockList('reports', [
    {
      id: 'report-1',
      kind: 'timing',
      language: 'en',
      songId: 'song-1',
      songTitle: '纸飞机',
      lineId: 'line-3',
      lineHanzi: '我还',
      subject: null,
      note: '',
    },
  ]);
  renderSection('Reports');

  await pressButton('Open line');

  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/editor/song/[id]',
    params: { id: 'song-1', lineId: 'line-3', tab: 'timing' },
  });
});

it.each([
  ['draft', 'Delete 纸飞机', 'Delete draft', 'DELETE /editor/songs/draft-1'],
  ['published', 'Unpublish 纸飞机', 'Unpublish', 'POST /editor/songs/draft-1/unpublish'],
] as const)('removes a %s song after confirmation', async (status, actionLabel, confirmLabel, route) => {
  mockList('songs', [createDraft({ status })]);
  const removalRoute = mockApiRoute(route, () => ({}));
  renderSection('Songs');
  await pressButton(actionLabel);
  mockList('songs', []);

  await pressButton(confirmLabel);

  await screen.findByText('No songs here yet');
  expect(removalRoute).toHaveBeenCalledTimes(1);
});

it('loads the queue on Retry after a failure', async () => {
  renderSection('Requests');
  await screen.findByText('Needs a connection');
  mockList('requests', [request]);

  await pressButton('Retry');

  expect(await screen.findByText('2 votes')).toBeOnTheScreen();
});
