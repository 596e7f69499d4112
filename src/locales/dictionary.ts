import { defineStrings } from './define-strings';

export const dictionary = defineStrings({
  en: {
    title: 'Word',
    tones: { one: 'Tone %{tones}', other: 'Tones %{tones}' },
    examples: 'Examples',
    aiExample: 'Written by AI',
    characters: 'Characters',
    hearInSong: 'Hear it in a song',
    hearInAnotherSong: 'Hear it in another song',
    playLine: 'Play the line from %{title}',
    noEntry: 'This word isn’t in the dictionary. It may be a name or a rare word.',
    speak: 'Say this word',
    noVoice: 'No Mandarin voice',
    noVoiceHelp: 'This phone has no Mandarin voice. Add one in your phone’s text-to-speech settings.',
    speechFailed: 'Couldn’t say this word. Try again.',
    saved: 'Saved',
    removed: 'Removed from your vocabulary',
  },
  es: {
    title: 'Palabra',
    tones: { one: 'Tono %{tones}', other: 'Tonos %{tones}' },
    examples: 'Ejemplos',
    aiExample: 'Escrito por IA',
    characters: 'Caracteres',
    hearInSong: 'Escúchala en una canción',
    hearInAnotherSong: 'Escúchala en otra canción',
    playLine: 'Reproducir el verso de %{title}',
    noEntry: 'Esta palabra no está en el diccionario. Puede ser un nombre o una palabra poco común.',
    speak: 'Pronunciar esta palabra',
    noVoice: 'Sin voz en mandarín',
    noVoiceHelp:
      'Este teléfono no tiene voz en mandarín. Añade una en los ajustes de texto a voz del teléfono.',
    speechFailed: 'No se pudo pronunciar la palabra. Inténtalo de nuevo.',
    saved: 'Guardada',
    removed: 'Se quitó de tu vocabulario',
  },
});
