import { createDraftLine } from '@test/draft-fixtures';
import { pressButton, renderEditor } from '@test/song-editor-fixture';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { playback } from '@/features/playback/playback';

async function renderTiming(startTimes: (number | null)[]) {
  const lines = startTimes.map((startMs, index) => createDraftLine(`line-${index}`, { startMs }));
  const server = await renderEditor({ lines }, { tab: 'timing', lineId: 'line-0' });
  const waitForStartTimes = (expected: (number | null)[]) =>
    waitFor(() => expect(server.draft.lines.map(({ startMs }) => startMs)).toEqual(expected));
  return { waitForStartTimes };
}

afterEach(() => jest.restoreAllMocks());

it('taps along from the first untimed line, at the position where the finger lands', async () => {
  const { waitForStartTimes } = await renderTiming([1000, null]);
  await pressButton('Tap along');
  const tapButton = screen.getByRole('button', { name: 'Tap when line 2 starts' });
  const readPositionMs = jest.spyOn(playback, 'readPositionMs').mockReturnValue(4000);

  fireEvent(tapButton, 'pressIn');
  readPositionMs.mockReturnValue(4150);
  fireEvent.press(tapButton);

  await waitForStartTimes([1000, 4000]);
});

it('nudges the line that a report opened', async () => {
  const { waitForStartTimes } = await renderTiming([1000, 5000]);

  await pressButton('Start 100 ms later');

  await waitForStartTimes([1100, 5000]);
});

it('undoes consecutive shifts together', async () => {
  const { waitForStartTimes } = await renderTiming([1000, 5000]);
  await pressButton('Shift all');
  await pressButton('+1 s');
  await pressButton('+0.1 s');
  await pressButton('Done');
  await waitForStartTimes([2100, 6100]);

  await pressButton('Undo');

  await waitForStartTimes([1000, 5000]);
});
