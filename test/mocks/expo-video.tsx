import { FakeVideoPlayer } from '../fake-video-player';

export { View as VideoView } from 'react-native';

const players: FakeVideoPlayer[] = [];

export function createVideoPlayer(): FakeVideoPlayer {
  const player = new FakeVideoPlayer();
  players.push(player);
  return player;
}

/** A player left playing holds a timer for the rest of its song, which keeps Jest from exiting. */
export function pauseVideoPlayers(): void {
  players.forEach((player) => player.pause());
}
