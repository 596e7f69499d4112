import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/hooks/use-translation';

import type { ImportResult } from './import-lyrics';

export function ImportSummary({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const { warnings, omittedRows, unmatchedTexts } = result;
  const hasOmissions = omittedRows.length + unmatchedTexts.length > 0;

  return (
    <>
      {warnings.length > 0 && (
        <CardGroup title={t('lyricImport.warningsTitle')}>
          {warnings.map(({ code, lines }, index) => (
            <Row
              key={index}
              icon="time-outline"
              title={t(`lyricImport.warnings.${code}`, { numbers: lines.join(', ') })}
            />
          ))}
        </CardGroup>
      )}
      {hasOmissions ? (
        <CardGroup title={t('lyricImport.omittedTitle')}>
          {omittedRows.map(({ line, text, reason }, index) => (
            <Row
              key={`row-${index}`}
              title={text}
              subtitle={t('songEditor.lineProblem', {
                number: line,
                message: t(`lyricImport.reasons.${reason}`),
              })}
            />
          ))}
          {unmatchedTexts.map((text, index) => (
            <Row key={`text-${index}`} title={text} subtitle={t('lyricImport.unmatched')} />
          ))}
        </CardGroup>
      ) : (
        <Text color="textMuted" style={{ paddingHorizontal: 4 }}>
          {t('lyricImport.nothingOmitted')}
        </Text>
      )}
    </>
  );
}
