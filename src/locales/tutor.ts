import { defineStrings } from './define-strings';

export const tutor = defineStrings({
  en: {
    title: 'Tutor',
    placeholder: 'Ask about this line',
    send: 'Send',
    remaining: { one: '1 of %{limit} left today', other: '%{count} of %{limit} left today' },
    thinking: 'The tutor is answering',
    showEarlier: 'Show earlier messages',
    introduction: 'Ask anything about this line. The tutor is an AI and can make mistakes.',
    suggestions: {
      wordOrder: 'Why are the words in this order?',
      everyday: 'Would people say this in everyday speech?',
      practice: 'Give me a similar sentence to practise.',
    },
    signedOutTitle: 'Go deeper with an account',
    signedOut: 'Sign in to ask up to %{limit} questions a day about any line.',
    lineMissing: 'This line is no longer in the song',
    lineMissingMessage: 'The lyrics were edited. Go back and choose another line.',
  },
  es: {
    title: 'Tutor',
    placeholder: 'Pregunta sobre este verso',
    send: 'Enviar',
    remaining: { one: 'Te queda 1 de %{limit} hoy', other: 'Te quedan %{count} de %{limit} hoy' },
    thinking: 'El tutor está respondiendo',
    showEarlier: 'Ver mensajes anteriores',
    introduction: 'Pregunta lo que quieras sobre este verso. El tutor es una IA y puede equivocarse.',
    suggestions: {
      wordOrder: '¿Por qué van las palabras en este orden?',
      everyday: '¿Se diría así en una conversación?',
      practice: 'Dame una frase parecida para practicar.',
    },
    signedOutTitle: 'Aprende más con una cuenta',
    signedOut: 'Inicia sesión para hacer hasta %{limit} preguntas al día sobre cualquier verso.',
    lineMissing: 'Este verso ya no está en la canción',
    lineMissingMessage: 'La letra ha cambiado. Vuelve atrás y elige otro verso.',
  },
});
