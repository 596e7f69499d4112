import { defineStrings } from './define-strings';

export const ads = defineStrings({
  en: {
    title: 'Ads',
    remove: 'Remove ads',
    removeHint: 'Pay once, for all your devices',
    removed: 'Ads removed',
    removedHint: 'Thanks for supporting Tonelark',
    removedToast: 'Ads are gone. Thank you!',
    restore: 'Restore purchase',
    nothingToRestore: 'No purchase found for this account.',
    notLinked: 'This purchase isn’t on this account. Sign in with the account that bought it.',
    pending: 'Your payment is pending. Ads go away once it clears.',
    refused: 'The store declined the payment. You haven’t been charged.',
    unconfirmed: 'We couldn’t confirm your purchase yet. Tap Restore purchase to finish.',
  },
  es: {
    title: 'Anuncios',
    remove: 'Quitar anuncios',
    removeHint: 'Un solo pago para todos tus dispositivos',
    removed: 'Sin anuncios',
    removedHint: 'Gracias por apoyar a Tonelark',
    removedToast: 'Ya no verás anuncios. ¡Gracias!',
    restore: 'Restaurar compra',
    nothingToRestore: 'No encontramos ninguna compra en esta cuenta.',
    notLinked: 'Esta compra no es de esta cuenta. Inicia sesión con la cuenta que la hizo.',
    pending: 'Tu pago está pendiente. Los anuncios se quitarán cuando se complete.',
    refused: 'La tienda rechazó el pago. No se te ha cobrado.',
    unconfirmed: 'Aún no pudimos confirmar tu compra. Toca Restaurar compra para terminar.',
  },
});
