import { useTranslation } from '@/hooks/use-translation';
import { defineStrings } from '@/locales/define-strings';

/** The stand-ins' text, kept out of src/locales so that it stays out of the release. */
const strings = defineStrings({
  en: {
    ad: { personalized: 'Sample ad · personalised', generic: 'Sample ad · not personalised' },
    storeTitle: 'Test store: nothing is charged',
    storeOutcomes: {
      completed: 'Complete the purchase',
      pending: 'Leave it pending',
      unverifiable: 'Return an unverifiable receipt',
      refused: 'Refuse the payment',
      cancelled: 'Cancel',
    },
  },
  es: {
    ad: {
      personalized: 'Anuncio de muestra · personalizado',
      generic: 'Anuncio de muestra · no personalizado',
    },
    storeTitle: 'Tienda de prueba: no se cobra nada',
    storeOutcomes: {
      completed: 'Completar la compra',
      pending: 'Dejarla pendiente',
      unverifiable: 'Dar un recibo no verificable',
      refused: 'Rechazar el pago',
      cancelled: 'Cancelar',
    },
  },
});

export function useDevelopmentStrings(): typeof strings.en {
  return strings[useTranslation().language];
}
