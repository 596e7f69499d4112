import { limits } from '@/lib/api/limits.generated';
import { type Language, translateByLanguage } from '@/lib/i18n';

import type { LimitName } from './engine/limit-error';

export function getLimitMessage(limitName: LimitName, language: Language): string {
  const limit = limits[limitName].toLocaleString(language);
  return translateByLanguage[language](`sync.limits.${limitName}`, { limit });
}
