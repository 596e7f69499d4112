import { createVideoPlayer } from 'expo-video';

import { AudioEngine } from './audio-engine';
import { PlaybackController } from './playback-controller';

/** The app's only player. It lives outside React, so playback outlasts every screen. */
export const videoPlayer = createVideoPlayer(null);

export const playback = new PlaybackController(new AudioEngine(videoPlayer));
