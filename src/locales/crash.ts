import { defineStrings } from './define-strings';

export const crash = defineStrings({
  en: {
    title: 'Something went wrong',
    message: 'This screen ran into a problem. Your words and playlists are safe.',
    leave: 'Leave this screen',
  },
  es: {
    title: 'Algo salió mal',
    message: 'Esta pantalla tuvo un problema. Tus palabras y tus listas están a salvo.',
    leave: 'Salir de esta pantalla',
  },
});
