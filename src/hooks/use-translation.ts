import { useSyncExternalStore } from 'react';

import {
  getLanguage,
  type Language,
  subscribeToLanguage,
  type Translate,
  translateByLanguage,
} from '@/lib/i18n';

export function useTranslation(): { t: Translate; language: Language } {
  const language = useSyncExternalStore(subscribeToLanguage, getLanguage);
  return { t: translateByLanguage[language], language };
}
