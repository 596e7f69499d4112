import { defineStrings } from './define-strings';

export const about = defineStrings({
  en: {
    title: 'About',
    tagline: 'Learn Mandarin from the songs you love.',
    version: 'Version %{version}',
    recordingsTitle: 'The starter songs',
    recordings:
      'They are demo recordings with a synthesized guide vocal. 送别 is in the public domain; the others were written for Tonelark. Their lyrics and translations, our example sentences, the Spanish meanings and the English meanings of common words were written by a language model.',
    creditsTitle: 'Credits',
    credits: {
      dictionary: 'Dictionary, published by MDBG and edited here for learners. CC BY-SA 4.0',
      hsk: 'Levels from the 2012 Hanban word lists, as compiled in chinese-lexicon',
      tatoeba: 'Example sentences marked Tatoeba, by its contributors. CC BY 2.0 FR',
      voice: 'Syllables for the guide vocal, by ChionMeilin with the voice of Chu Lo. CC BY 3.0',
      soundFont: 'Instruments for the backing tracks, by Frank Wen. MIT licence',
      inter: 'Typeface by Rasmus Andersson. SIL Open Font License 1.1',
      noto: 'Typeface by Google and Adobe. SIL Open Font License 1.1',
    },
  },
  es: {
    title: 'Acerca de',
    tagline: 'Aprende mandarín con las canciones que te gustan.',
    version: 'Versión %{version}',
    recordingsTitle: 'Las canciones iniciales',
    recordings:
      'Son grabaciones de demostración con una voz guía sintetizada. 送别 es de dominio público; las demás se escribieron para Tonelark. Sus letras y traducciones, nuestras frases de ejemplo, los significados en español y los de las palabras comunes en inglés los escribió un modelo de lenguaje.',
    creditsTitle: 'Créditos',
    credits: {
      dictionary: 'Diccionario publicado por MDBG y adaptado aquí para estudiantes. CC BY-SA 4.0',
      hsk: 'Niveles de las listas de Hanban de 2012, recopiladas en chinese-lexicon',
      tatoeba: 'Frases de ejemplo marcadas como Tatoeba, de sus colaboradores. CC BY 2.0 FR',
      voice: 'Sílabas de la voz guía, de ChionMeilin con la voz de Chu Lo. CC BY 3.0',
      soundFont: 'Instrumentos del acompañamiento, de Frank Wen. Licencia MIT',
      inter: 'Tipografía de Rasmus Andersson. SIL Open Font License 1.1',
      noto: 'Tipografía de Google y Adobe. SIL Open Font License 1.1',
    },
  },
});
