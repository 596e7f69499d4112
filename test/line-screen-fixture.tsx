import { mockApiRoute } from './fake-api';
import { renderScreen } from './render-screen';
import { createLine, createSong, createToken } from './song-fixtures';

/** Renders a screen that is built on LineScreen, on the line 走得快. */
export function renderLineScreen(element, lineId = 'line-0') {
  const line = createLine(0, [createToken('走', 'zǒu'), createToken('得', 'de'), createToken('快', 'kuài')]);
  mockApiRoute('GET /songs/song-1', () => createSong());
  mockApiRoute('GET /songs/song-1/lines', () => ({ lines: [line] }));
  return renderScreen(element, { routeParams: { songId: 'song-1', lineId } });
}
