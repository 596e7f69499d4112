import { defineStrings } from './define-strings';

export const reports = defineStrings({
  en: {
    title: 'Report a problem',
    reportLine: 'Report a problem in this line',
    reportAnswer: 'Report this answer',
    kinds: {
      pinyin: 'Wrong pinyin',
      translation: 'Wrong translation',
      timing: 'Wrong timing',
      grammar: 'Wrong grammar breakdown',
      tutor_answer: 'Wrong or unhelpful answer',
    },
    note: 'What should it be? (optional)',
    answerNotice: 'Our editors will see this answer, but not your question or your name.',
    send: 'Send report',
    sent: 'Thanks. Our editors will take a look.',
  },
  es: {
    title: 'Informar de un problema',
    reportLine: 'Informar de un problema en este verso',
    reportAnswer: 'Informar de esta respuesta',
    kinds: {
      pinyin: 'Pinyin incorrecto',
      translation: 'Traducción incorrecta',
      timing: 'Mala sincronización',
      grammar: 'Análisis gramatical incorrecto',
      tutor_answer: 'Respuesta incorrecta o poco útil',
    },
    note: '¿Cómo debería ser? (opcional)',
    answerNotice: 'Nuestros editores verán esta respuesta, pero no tu pregunta ni tu nombre.',
    send: 'Enviar aviso',
    sent: 'Gracias. Nuestros editores lo revisarán.',
  },
});
