import { defineStrings } from './define-strings';

export const library = defineStrings({
  en: {
    searchLabel: 'Search songs',
    searchPlaceholder: 'Title, artist or 汉字',
    allGenres: 'All',
    songs: 'Songs',
    continueListening: 'Continue listening',
    knownPercent: 'You know %{percent}%',
    sortByKnown: 'Easiest first',
    levelPrompt: { title: 'Find songs at your level', message: 'See how much of each song you know' },
    offline: 'You’re offline. Showing songs saved on this phone.',
    noMatch: {
      title: 'No songs match',
      message: 'Try a title, an artist, pinyin or a few characters of the lyrics.',
      offlineMessage: 'Without a connection, search covers only titles and artists.',
      clear: 'Show all songs',
    },
    empty: { title: 'No songs yet', message: 'New songs appear here as soon as they are published.' },
  },
  es: {
    searchLabel: 'Buscar canciones',
    searchPlaceholder: 'Título, artista o 汉字',
    allGenres: 'Todas',
    songs: 'Canciones',
    continueListening: 'Seguir escuchando',
    knownPercent: 'Conoces el %{percent}\u00A0%',
    sortByKnown: 'Fáciles primero',
    levelPrompt: { title: 'Canciones de tu nivel', message: 'Mira cuánto entiendes ya' },
    offline: 'Sin conexión. Se muestran las canciones guardadas.',
    noMatch: {
      title: 'Ninguna canción coincide',
      message: 'Prueba con un título, un artista, pinyin o unos caracteres de la letra.',
      offlineMessage: 'Sin conexión, solo se busca por título y artista.',
      clear: 'Ver todas las canciones',
    },
    empty: {
      title: 'Aún no hay canciones',
      message: 'Las canciones nuevas aparecen aquí en cuanto se publican.',
    },
  },
});
