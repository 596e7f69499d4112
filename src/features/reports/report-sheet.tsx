import { XStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-text-field';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { runSignedIn } from '@/features/account/run-signed-in';
import { useRetainedForm } from '@/hooks/use-retained-form';
import { useTranslation } from '@/hooks/use-translation';
import { callApi } from '@/lib/api/client';
import { limits } from '@/lib/api/limits.generated';
import type { Schemas } from '@/lib/api/types';

type ReportKind = Schemas['ReportKind'];
type ReportFields = { kind: ReportKind; note: string };

export const LINE_REPORT_KINDS = ['pinyin', 'translation', 'timing'] as const;

export interface ReportTarget {
  lineId: string;
  /** The choices offered; the first is preselected. */
  kinds: readonly [ReportKind, ...ReportKind[]];
  wordId?: string;
  messageId?: string;
}

interface ReportSheetProps {
  /** Null while the sheet is closed. */
  target: ReportTarget | null;
  onClose: () => void;
}

export function ReportSheet({ target, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={target !== null}
      onClose={onClose}
      title={t(target?.messageId === undefined ? 'reports.title' : 'reports.reportAnswer')}
    >
      {target && <ReportForm target={target} onSent={onClose} />}
    </Sheet>
  );
}

function ReportForm({ target, onSent }: { target: ReportTarget; onSent: () => void }): ReactElement {
  const { t, language } = useTranslation();
  const { kinds, ...subject } = target;
  const { control, handleSubmit, discardValues } = useRetainedForm<ReportFields>(
    `report:${JSON.stringify(target)}`,
    { kind: kinds[0], note: '' },
  );
  const { field: kindField } = useController({ control, name: 'kind' });
  const submission = useMutation({
    mutationFn: (fields: ReportFields) =>
      runSignedIn(async () => {
        await callApi((api) => api.POST('/reports', { body: { ...subject, ...fields, language } }));
        discardValues();
        showToast({ message: t('reports.sent') });
        onSent();
      }),
  });

  return (
    <>
      {kinds.length > 1 && (
        <XStack role="radiogroup" aria-label={t('reports.title')} flexWrap="wrap" columnGap="$sm">
          {kinds.map((kind) => (
            <Chip
              key={kind}
              label={t(`reports.kinds.${kind}`)}
              isSelected={kind === kindField.value}
              onPress={() => kindField.onChange(kind)}
            />
          ))}
        </XStack>
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('reports.note')}
        hint={target.messageId === undefined ? undefined : t('reports.answerNotice')}
        characterLimit={limits.reportNoteLength}
        multiline
      />
      {submission.error && <ErrorBanner error={submission.error} />}
      <Button
        label={t('reports.send')}
        isLoading={submission.isPending}
        onPress={handleSubmit((fields) => submission.mutate(fields))}
      />
    </>
  );
}
