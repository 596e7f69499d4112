import { createErrorResponse, mockApiRoute } from '@test/fake-api';
import { renderLineScreen } from '@test/line-screen-fixture';
import { signInTestUser } from '@test/test-session';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { updateSettings } from '@/features/settings/settings-store';
import { queryClient } from '@/lib/query-client';

import { TutorScreen } from './tutor-screen';

const resetsAt = '2027-01-11T00:00:00.000Z';
const answer = { answer: 'It marks a complement.', remainingCount: 17, resetsAt };

async function renderTutor({ remainingCount = 18, messages = [], getAnswer = () => answer } = {}) {
  await signInTestUser();
  mockApiRoute('GET /tutor/quota', () => ({ remainingCount, resetsAt }));
  mockApiRoute('GET /tutor/messages', () => ({ items: messages, nextCursor: null }));
  const tutorRoute = mockApiRoute('POST /tutor', getAnswer);
  renderLineScreen(<TutorScreen />);
  await screen.findByText(`${remainingCount} of 20 left today`);
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  return tutorRoute;
}

const getInput = () => screen.getByLabelText('Ask about this line');
const getSendButton = () => screen.getByRole('button', { name: 'Send' });

function sendQuestion(text) {
  fireEvent.changeText(getInput(), text);
  fireEvent.press(getSendButton());
}

describe('TutorScreen', () => {
  it('shows the answer and the new count', async () => {
    await renderTutor();

    sendQuestion('Why?');

    expect(await screen.findByText(answer.answer)).toBeOnTheScreen();
    expect(screen.getByText('17 of 20 left today')).toBeOnTheScreen();
  });

  it("asks for the answer in the learner's script", async () => {
    updateSettings({ script: 'traditional' });
    const tutorRoute = await renderTutor();

    sendQuestion('Why?');

    await screen.findByText(answer.answer);
    expect(tutorRoute.mock.calls[0][0].body).toMatchObject({ script: 'traditional' });
  });

  it('sends a suggested question with one tap', async () => {
    const tutorRoute = await renderTutor();

    fireEvent.press(screen.getByRole('button', { name: 'Why are the words in this order?' }));

    await screen.findByText(answer.answer);
    expect(tutorRoute.mock.calls[0][0].body).toMatchObject({
      lineId: 'line-0',
      text: 'Why are the words in this order?',
      language: 'en',
    });
  });

  it("shows the line's earlier messages, oldest first", async () => {
    await renderTutor({
      messages: [
        { messageId: 'message-1', role: 'assistant', text: 'Earlier answer' },
        { messageId: 'message-1', role: 'user', text: 'Earlier question' },
      ],
    });

    expect(screen.getAllByText(/Earlier/)[0]).toHaveTextContent('Earlier question');
  });

  it('keeps an answer when an earlier refetch of the history ends after it', async () => {
    await renderTutor();
    let resolveHistory;
    mockApiRoute('GET /tutor/messages', () => new Promise((resolve) => (resolveHistory = resolve)));
    const refetch = queryClient.refetchQueries({ queryKey: ['tutor-messages'] });
    sendQuestion('Why?');
    await screen.findByText(answer.answer);

    resolveHistory({ items: [], nextCursor: null });
    await act(() => refetch);

    expect(queryClient.getQueriesData({ queryKey: ['tutor-messages'] })[0][1].pages[0].items).toHaveLength(2);
  });

  it('scrolls to the start of a new answer', async () => {
    await renderTutor();
    sendQuestion('Why?');

    fireEvent(await screen.findByTestId('tutor-answer'), 'layout', { nativeEvent: { layout: { y: 456 } } });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ y: 400 }));
  });

  it('keeps the text and the counter when a question fails', async () => {
    await renderTutor({ getAnswer: () => createErrorResponse(502, 'ai_failed') });

    sendQuestion('Why?');

    await screen.findByText('The AI couldn’t answer. Try again.');
    expect(getInput()).toHaveDisplayValue('Why?');
    expect(screen.getByText('18 of 20 left today')).toBeOnTheScreen();
  });

  it('retries a failed question with the same messageId', async () => {
    const tutorRoute = await renderTutor({
      getAnswer: jest.fn(() => answer).mockReturnValueOnce(createErrorResponse(502, 'ai_failed')),
    });
    sendQuestion('Why?');
    await screen.findByText('The AI couldn’t answer. Try again.');

    fireEvent.press(getSendButton());

    await screen.findByText(answer.answer);
    const [firstId, secondId] = tutorRoute.mock.calls.map(([request]) => request.body.messageId);
    expect(secondId).toBe(firstId);
  });

  it('disables the input at the daily limit', async () => {
    await renderTutor({ remainingCount: 0 });

    expect(screen.getByText('Daily limit reached, resets at midnight')).toBeOnTheScreen();
    expect(getInput()).toBeDisabled();
  });

  it('does not send more than 500 characters', async () => {
    await renderTutor();

    fireEvent.changeText(getInput(), '好'.repeat(501));

    expect(getSendButton()).toBeDisabled();
  });
});
