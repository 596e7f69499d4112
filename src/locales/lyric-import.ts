import { defineStrings } from './define-strings';

export const lyricImport = defineStrings({
  en: {
    title: 'Import lyrics',
    modeLabel: 'What to import',
    modes: { lyrics: 'Lyrics', translations: 'Translations only' },
    modeHints: {
      lyrics:
        'Replaces all lines. Those that match keep their corrections, and any translations and times that the import lacks.',
      translations: 'Adds translations to the lines you have.',
    },
    language: 'Language of the translations',
    chooseFile: 'Choose a file',
    paste: 'Or paste the text',
    formats: 'LRC, SRT, WebVTT, TTML or plain lines.',
    importText: 'Import text',
    imported: {
      lyrics: { one: '1 line imported', other: '%{count} lines imported' },
      translations: { one: '1 translation imported', other: '%{count} translations imported' },
    },
    warningsTitle: 'Check the timing',
    warnings: {
      overlap: 'Overlapping lines: %{numbers}',
      invalid_duration: 'Line %{numbers} must end after it starts',
    },
    omittedTitle: 'Left out',
    nothingOmitted: 'Nothing was left out.',
    unmatched: 'Matches no line',
    reasons: { credit: 'a credit', title: 'the title', pinyin: 'pinyin', comment: 'a comment' },
  },
  es: {
    title: 'Importar letra',
    modeLabel: 'Qué importar',
    modes: { lyrics: 'Letra', translations: 'Solo traducciones' },
    modeHints: {
      lyrics:
        'Sustituye todas las líneas. Las que coinciden conservan sus correcciones, y las traducciones y los tiempos que falten al importar.',
      translations: 'Añade traducciones a las líneas que ya tienes.',
    },
    language: 'Idioma de las traducciones',
    chooseFile: 'Elegir un archivo',
    paste: 'O pega el texto',
    formats: 'LRC, SRT, WebVTT, TTML o líneas sin tiempos.',
    importText: 'Importar texto',
    imported: {
      lyrics: { one: '1 línea importada', other: '%{count} líneas importadas' },
      translations: { one: '1 traducción importada', other: '%{count} traducciones importadas' },
    },
    warningsTitle: 'Revisa los tiempos',
    warnings: {
      overlap: 'Líneas que se solapan: %{numbers}',
      invalid_duration: 'La línea %{numbers} debe terminar después de empezar',
    },
    omittedTitle: 'Se omitió',
    nothingOmitted: 'No se omitió nada.',
    unmatched: 'No corresponde a ninguna línea',
    reasons: { credit: 'créditos', title: 'el título', pinyin: 'pinyin', comment: 'un comentario' },
  },
});
