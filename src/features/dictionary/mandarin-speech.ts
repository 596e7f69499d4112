import { getAvailableVoicesAsync, speak, stop, type Voice } from 'expo-speech';
import { Platform } from 'react-native';

import { playback } from '@/features/playback/playback';

const VOICE_LIST_TIMEOUT_MS = 3000;
const SPEECH_RATE = 0.8;

/** In order of preference: the dictionary has mainland readings, and zh-HK and yue are Cantonese. */
const MANDARIN_LANGUAGE_PATTERNS = [/^(zh|cmn)([-_]Hans)?([-_](CN|SG).*)?$/i, /^(zh|cmn)([-_]Hant)?[-_]TW/i];

export async function findMandarinVoice(): Promise<Voice | null> {
  // Without a working speech engine, the list never arrives.
  const voices = await new Promise<Voice[]>((resolve, reject) => {
    const timer = setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS);
    getAvailableVoicesAsync()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
  const mandarinVoices = MANDARIN_LANGUAGE_PATTERNS.flatMap((pattern) =>
    voices.filter((voice) => pattern.test(voice.language)),
  );
  return mandarinVoices[0] ?? null;
}

/** Speaks over the song, which is lowered meanwhile. */
export async function speakHanzi(hanzi: string, voice: Voice, onError: () => void): Promise<void> {
  const restoreVolume = (): void => playback.setDucking(false);
  await stop();
  speak(hanzi, {
    language: voice.language,
    // iOS picks its best voice for a language, whereas its list includes robotic ones. Android needs the voice.
    voice: Platform.OS === 'ios' ? undefined : voice.identifier,
    rate: SPEECH_RATE,
    onStart: () => playback.setDucking(true),
    onDone: restoreVolume,
    onStopped: restoreVolume,
    onError: () => {
      restoreVolume();
      onError();
    },
  });
}
