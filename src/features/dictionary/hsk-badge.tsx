import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { useTranslation } from '@/hooks/use-translation';
import { formatHskLevel } from '@/lib/format-hsk-level';

export function HskBadge({ hskLevel }: { hskLevel: number | null }): ReactElement {
  const { t } = useTranslation();

  return <Badge variant={hskLevel === null ? 'neutral' : 'accent'} label={formatHskLevel(hskLevel, t)} />;
}
