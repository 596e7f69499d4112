import { FakeVideoPlayer } from '../fake-video-player';

export { View as VideoView } from 'react-native';

export function createVideoPlayer(): FakeVideoPlayer {
  return new FakeVideoPlayer();
}
