import { defineStrings } from './define-strings';

export const account = defineStrings({
  en: {
    title: 'Account',
    signInHint: 'Keep your words and playlists on every device',
    memberSince: 'Learning since %{date}',
    editorRole: 'Catalogue editor',
    displayName: 'Display name',
    nameRequired: 'Enter a name',
    nameSaved: 'Name saved',
    signOut: 'Sign out',
    signedOut: 'Signed out',
    unsentTitle: 'Some changes haven’t synced',
    unsentMessage: {
      one: '1 change is only on this phone. If you sign out now, it will be lost.',
      other: '%{count} changes are only on this phone. If you sign out now, they will be lost.',
    },
    signOutAnyway: 'Sign out anyway',
    staySignedIn: 'Stay signed in',
    delete: 'Delete account',
    deleteHint: 'Deleting is permanent. Purchase records are kept as the law requires.',
    deleteTitle: 'Delete your account?',
    deleteMessage:
      'Your vocabulary, playlists, tutor messages and song requests will be erased. This can’t be undone.',
    deleteMessageWithPurchase:
      'Your vocabulary, playlists, tutor messages and song requests will be erased. This can’t be undone. Ads return until you restore your purchase in another account.',
    deleteConfirm: 'Delete permanently',
    deleted: 'Your account was deleted',
  },
  es: {
    title: 'Cuenta',
    signInHint: 'Ten tus palabras y listas en todos tus dispositivos',
    memberSince: 'Aprendiendo desde %{date}',
    editorRole: 'Editor del catálogo',
    displayName: 'Nombre',
    nameRequired: 'Escribe un nombre',
    nameSaved: 'Nombre guardado',
    signOut: 'Cerrar sesión',
    signedOut: 'Sesión cerrada',
    unsentTitle: 'Hay cambios sin sincronizar',
    unsentMessage: {
      one: 'Hay 1 cambio guardado solo en este teléfono. Si cierras sesión ahora, se perderá.',
      other: 'Hay %{count} cambios guardados solo en este teléfono. Si cierras sesión ahora, se perderán.',
    },
    signOutAnyway: 'Cerrar sesión igualmente',
    staySignedIn: 'Mantener la sesión',
    delete: 'Eliminar cuenta',
    deleteHint: 'La eliminación es definitiva. Los registros de compras se conservan como exige la ley.',
    deleteTitle: '¿Eliminar tu cuenta?',
    deleteMessage:
      'Se borrarán tu vocabulario, tus listas, tus mensajes con el tutor y tus solicitudes. No se puede deshacer.',
    deleteMessageWithPurchase:
      'Se borrarán tu vocabulario, tus listas, tus mensajes con el tutor y tus solicitudes. No se puede deshacer. Verás anuncios hasta que restaures tu compra en otra cuenta.',
    deleteConfirm: 'Eliminar definitivamente',
    deleted: 'Tu cuenta se eliminó',
  },
});
