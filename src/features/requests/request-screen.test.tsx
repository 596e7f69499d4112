import { onlineManager } from '@tanstack/react-query';
import { createErrorResponse, mockApiRoute } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { createSong } from '@test/song-fixtures';
import { signInTestUser } from '@test/test-session';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { playSong } from '@/features/playback/song-actions';

import { RequestScreen } from './request-screen';

jest.mock('@/features/playback/song-actions', () => ({ playSong: jest.fn() }));

function createRequest(fields = {}) {
  return {
    id: 'request-1',
    title: '后来',
    artist: '刘若英',
    status: 'pending',
    rejectReason: null,
    voters: ['user-1'],
    ...fields,
  };
}

async function renderSignedIn({ requests = [], openCount = 0, routeParams = {} } = {}) {
  const listRoute = mockApiRoute('GET /requests', () => ({ items: requests, openCount, nextCursor: null }));
  await signInTestUser();
  renderScreen(<RequestScreen />, { routeParams });
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  return listRoute;
}

function submitForm(title = '后来', artist = '刘若英') {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  fireEvent.changeText(screen.getByLabelText('Artist'), artist);
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));
}

describe('the request form', () => {
  it('shows each invalid field its own error', async () => {
    await renderSignedIn();

    submitForm('歌'.repeat(101), ' ');

    expect(await screen.findByText('Use at most 100 characters')).toBeOnTheScreen();
    expect(screen.getByText('Enter the artist')).toBeOnTheScreen();
  });

  it('clears itself and lists the request after sending', async () => {
    const listRoute = await renderSignedIn();
    mockApiRoute('POST /requests', () => createRequest({ outcome: 'created' }));
    listRoute.mockReturnValue({ items: [createRequest()], openCount: 1, nextCursor: null });

    submitForm();

    await screen.findByText('Pending');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  it('keeps its text when sending fails', async () => {
    await renderSignedIn();
    mockApiRoute('POST /requests', () => createErrorResponse(409, 'request_limit_reached'));

    submitForm();

    await screen.findByText(/reached the limit of open requests/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('后来');
  });

  it('sends the request after a signed-out learner signs in', async () => {
    mockApiRoute('POST /requests', () => createRequest({ outcome: 'voted' }));
    renderScreen(<RequestScreen />);
    submitForm();
    await waitFor(() => expect(router.navigate).toHaveBeenCalledWith('/sign-in'));

    await signInTestUser();

    expect(await screen.findByText(/we added your vote/)).toBeOnTheScreen();
  });

  it('fills in a match for the prefilled search, and offers to vote for it', async () => {
    mockApiRoute('GET /request-matches', () => ({
      items: [{ title: '后来', artist: '刘若英', voterCount: 2 }],
    }));
    await renderSignedIn({ routeParams: { title: 'houlai' } });

    fireEvent.press(await screen.findByRole('button', { name: /刘若英/ }));

    expect(await screen.findByRole('button', { name: 'Add my vote' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Artist')).toHaveDisplayValue('刘若英');
  });

  it('points out a match that is already in the library', async () => {
    mockApiRoute('GET /request-matches', () => ({ items: [{ song: createSong(), voterCount: 0 }] }));

    await renderSignedIn({ routeParams: { title: '等' } });

    expect(await screen.findByText(/Already in the library/)).toBeOnTheScreen();
  });

  it('needs a connection when offline', () => {
    onlineManager.setOnline(false);

    renderScreen(<RequestScreen />);

    expect(screen.getByRole('alert')).toHaveTextContent('Needs a connection');
  });
});

describe('past requests', () => {
  it('show the reason for a rejection', async () => {
    await renderSignedIn({ requests: [createRequest({ status: 'rejected', rejectReason: 'No licence' })] });

    expect(screen.getByText('No licence')).toBeOnTheScreen();
  });

  it('play their song once it is published', async () => {
    const song = createSong();
    await renderSignedIn({ requests: [createRequest({ status: 'published', song })] });

    fireEvent.press(screen.getByRole('button', { name: /^Play / }));

    expect(playSong).toHaveBeenCalledWith(song);
  });

  it('warn when five are open', async () => {
    await renderSignedIn({ requests: [createRequest()], openCount: 5 });

    expect(screen.getByRole('alert')).toHaveTextContent(/You have 5 open requests/);
  });

  it('can be withdrawn', async () => {
    const listRoute = await renderSignedIn({ requests: [createRequest()] });
    mockApiRoute('DELETE /requests/request-1', () => new Response(null, { status: 204 }));
    listRoute.mockReturnValue({ items: [], openCount: 0, nextCursor: null });

    fireEvent.press(screen.getByRole('button', { name: 'Withdraw 后来' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Withdraw' }));

    expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
  });
});
