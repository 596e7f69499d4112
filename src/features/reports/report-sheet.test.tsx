import { mockApiRoute } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { signInTestUser } from '@test/test-session';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { LINE_REPORT_KINDS, ReportSheet } from './report-sheet';

async function sendTimingReport() {
  await signInTestUser();
  const onClose = jest.fn();
  renderScreen(
    <ReportSheet
      target={{ lineId: 'line-0', wordId: 'word-1', kinds: LINE_REPORT_KINDS }}
      onClose={onClose}
    />,
  );
  fireEvent.press(screen.getByRole('radio', { name: 'Wrong timing' }));
  fireEvent.changeText(screen.getByLabelText('What should it be? (optional)'), 'Too late');
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
  return onClose;
}

describe('ReportSheet', () => {
  it('sends the chosen kind and the note', async () => {
    const reportRoute = mockApiRoute('POST /reports', () => new Response(null, { status: 204 }));

    const onClose = await sendTimingReport();

    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(reportRoute.mock.calls[0][0].body).toEqual({
      lineId: 'line-0',
      wordId: 'word-1',
      kind: 'timing',
      note: 'Too late',
      language: 'en',
    });
  });

  it('offers no choice of kind for a tutor answer', () => {
    const target = { lineId: 'line-0', messageId: 'message-1', kinds: ['tutor_answer'] } as const;

    renderScreen(<ReportSheet target={target} onClose={jest.fn()} />);

    expect(screen.getByRole('heading', { name: 'Report this answer' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('keeps the note when the sheet is dismissed and opened again', () => {
    const target = { lineId: 'line-0', kinds: LINE_REPORT_KINDS };
    renderScreen(<ReportSheet target={target} onClose={jest.fn()} />);
    fireEvent.changeText(screen.getByLabelText('What should it be? (optional)'), 'Too late');

    screen.rerender(<ReportSheet target={null} onClose={jest.fn()} />);
    screen.rerender(<ReportSheet target={target} onClose={jest.fn()} />);

    expect(screen.getByDisplayValue('Too late')).toBeOnTheScreen();
  });

  it('keeps the note when there is no connection', async () => {
    const onClose = await sendTimingReport();

    await screen.findByText('Needs a connection');

    expect(screen.getByDisplayValue('Too late')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});
