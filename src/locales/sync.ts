import { defineStrings } from './define-strings';

export const sync = defineStrings({
  en: {
    autoSaved: {
      one: '%{word} saved to your vocabulary after 3 lookups',
      other: '%{count} words you looked up often were saved to your vocabulary',
    },
    rejected: {
      words: {
        one: 'A word couldn’t be saved to your account.',
        other: '%{count} words couldn’t be saved to your account.',
      },
      playlist: 'Your change to “%{name}” couldn’t be saved to your account.',
      other: 'One of your changes couldn’t be saved to your account.',
    },
    unreadable: 'A change made offline was damaged on this phone and couldn’t be sent.',
    limits: {
      savedWords: 'You can save up to %{limit} words. Delete some in Vocabulary to save more.',
      playlists: 'You can have up to %{limit} playlists. Delete one to add another.',
      songsPerPlaylist: 'A playlist holds up to %{limit} songs. Remove one or choose another playlist.',
    },
    unsent: {
      one: '1 change hasn’t synced yet. It’s kept on this phone.',
      other: '%{count} changes haven’t synced yet. They’re kept on this phone.',
    },
    offline: 'You’re offline. Changes sync when you reconnect.',
    offlinePending: {
      one: 'You’re offline. 1 change will sync when you reconnect.',
      other: 'You’re offline. %{count} changes will sync when you reconnect.',
    },
  },
  es: {
    autoSaved: {
      one: '%{word} se guardó en tu vocabulario tras 3 consultas',
      other: '%{count} palabras que consultas a menudo se guardaron en tu vocabulario',
    },
    rejected: {
      words: {
        one: 'No se pudo guardar una palabra en tu cuenta.',
        other: 'No se pudieron guardar %{count} palabras en tu cuenta.',
      },
      playlist: 'No se pudo guardar en tu cuenta el cambio en «%{name}».',
      other: 'No se pudo guardar uno de tus cambios en tu cuenta.',
    },
    unreadable: 'Un cambio hecho sin conexión se dañó en este teléfono y no se pudo enviar.',
    limits: {
      savedWords: 'Puedes guardar hasta %{limit} palabras. Elimina algunas en Vocabulario para guardar más.',
      playlists: 'Puedes tener hasta %{limit} listas. Elimina una para añadir otra.',
      songsPerPlaylist: 'Una lista admite hasta %{limit} canciones. Quita una o elige otra lista.',
    },
    unsent: {
      one: '1 cambio sin sincronizar. Sigue en este teléfono.',
      other: '%{count} cambios sin sincronizar. Siguen en este teléfono.',
    },
    offline: 'Sin conexión. Los cambios se sincronizarán al reconectar.',
    offlinePending: {
      one: 'Sin conexión. 1 cambio se sincronizará al reconectar.',
      other: 'Sin conexión. %{count} cambios se sincronizarán al reconectar.',
    },
  },
});
