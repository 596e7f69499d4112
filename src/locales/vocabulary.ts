import { defineStrings } from './define-strings';

export const vocabulary = defineStrings({
  en: {
    searchLabel: 'Search your words',
    searchPlaceholder: 'Hanzi, pinyin or meaning',
    origins: { all: 'All', auto: 'Auto-saved', manual: 'Manual' },
    autoSaved: 'Auto-saved',
    levelChip: 'HSK',
    levelTitle: 'HSK level',
    allLevels: 'All levels',
    full: 'Your vocabulary is full. To save more, swipe left on words you no longer need.',
    empty: {
      title: 'Tap a word in any song to save it',
      message: 'Words you look up three times are saved for you too.',
      action: 'Find a song',
    },
    noMatch: {
      title: 'No words match',
      message: 'Try another spelling, or clear the filters.',
      action: 'Show all words',
    },
    signedOut: {
      title: 'Keep the words you meet',
      message: 'Sign in to save words from songs and review them on any device.',
    },
    export: {
      title: 'Export your words',
      anki: { label: 'For Anki', description: 'In Anki, choose Import' },
      pleco: { label: 'For Pleco', description: 'In Pleco, choose Import Cards' },
      failed: 'Couldn’t share the file. Check that this phone has free space and try again.',
    },
  },
  es: {
    searchLabel: 'Buscar en tus palabras',
    searchPlaceholder: 'Hanzi, pinyin o significado',
    origins: { all: 'Todas', auto: 'Auto', manual: 'Manuales' },
    autoSaved: 'Automática',
    levelChip: 'HSK',
    levelTitle: 'Nivel HSK',
    allLevels: 'Todos los niveles',
    full: 'Tu vocabulario está lleno. Para guardar más, desliza a la izquierda las palabras que ya no necesites.',
    empty: {
      title: 'Toca una palabra en cualquier canción para guardarla',
      message: 'Las que consultes tres veces se guardan solas.',
      action: 'Buscar una canción',
    },
    noMatch: {
      title: 'Ninguna palabra coincide',
      message: 'Prueba a escribirla de otra forma o quita los filtros.',
      action: 'Ver todas',
    },
    signedOut: {
      title: 'Conserva las palabras que descubras',
      message: 'Inicia sesión para guardar palabras de las canciones y repasarlas en cualquier dispositivo.',
    },
    export: {
      title: 'Exportar tus palabras',
      anki: { label: 'Para Anki', description: 'En Anki, elige Importar' },
      pleco: { label: 'Para Pleco', description: 'En Pleco, elige Import Cards' },
      failed: 'No se pudo compartir el archivo. Comprueba que haya espacio libre e inténtalo de nuevo.',
    },
  },
});
