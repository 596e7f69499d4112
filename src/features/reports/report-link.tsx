import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { useTranslation } from '@/hooks/use-translation';

import { ReportSheet, type ReportTarget } from './report-sheet';

/** The report keeps the target that it was opened with, although a playing song moves on to another line. */
export function ReportLink({
  getTarget,
  label,
}: {
  getTarget: () => ReportTarget;
  label?: string;
}): ReactElement {
  const { t } = useTranslation();
  const [openTarget, setOpenTarget] = useState<ReportTarget | null>(null);
  return (
    <>
      <Button
        label={label ?? t('reports.title')}
        icon="flag-outline"
        variant="link"
        size="small"
        onPress={() => setOpenTarget(getTarget())}
      />
      <ReportSheet target={openTarget} onClose={() => setOpenTarget(null)} />
    </>
  );
}
