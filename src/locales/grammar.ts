import { defineStrings } from './define-strings';

export const grammar = defineStrings({
  en: {
    title: 'Grammar',
    openLine: 'Explain the grammar of this line',
    structure: 'Structure',
    parts: 'Parts',
    reuse: 'Reuse this pattern',
    askFollowUp: 'Ask a follow-up',
    aiNotice: 'Written by AI, which can make mistakes.',
    signedOut: 'Sign in to see how this line is built and how to reuse its pattern.',
  },
  es: {
    title: 'Gramática',
    openLine: 'Explicar la gramática de este verso',
    structure: 'Estructura',
    parts: 'Partes',
    reuse: 'Reutiliza este patrón',
    askFollowUp: 'Hacer una pregunta',
    aiNotice: 'Escrito por una IA, que puede equivocarse.',
    signedOut: 'Inicia sesión para ver cómo se forma este verso y cómo reutilizar su patrón.',
  },
});
