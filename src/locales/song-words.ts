import { defineStrings } from './define-strings';

export const songWords = defineStrings({
  en: {
    title: 'Words in this song',
    subtitle: 'By level, with what you already know',
    wordCount: { one: '1 word', other: '%{count} words' },
    knownCount: '%{knownCount} of %{wordCount} known',
    savedCount: { one: '1 saved', other: '%{count} saved' },
    known: 'Known',
    saveAll: 'Save all new words (%{count})',
    savedAll: 'The new words are in your vocabulary',
    nothingNew: 'You know or have saved every word',
    empty: { title: 'No words to list', message: 'This song has no Chinese lyrics to learn from.' },
  },
  es: {
    title: 'Lista de palabras',
    subtitle: 'Por nivel, con las que ya conoces',
    wordCount: { one: '1 palabra', other: '%{count} palabras' },
    knownCount: 'Conocidas: %{knownCount} de %{wordCount}',
    savedCount: { one: '1 guardada', other: '%{count} guardadas' },
    known: 'Conocida',
    saveAll: 'Guardar las nuevas (%{count})',
    savedAll: 'Las palabras nuevas ya están en tu vocabulario',
    nothingNew: 'No quedan palabras nuevas',
    empty: { title: 'No hay palabras', message: 'Esta canción no tiene letra en chino para aprender.' },
  },
});
