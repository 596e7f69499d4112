import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { useTranslation } from '@/hooks/use-translation';

import type { DraftSession } from '../draft/draft-session';
import { isAiDrafted } from '../draft/line-edits';
import { listUncertainLocations } from '../draft/token-edits';
import { useDraftLines } from '../draft/use-draft-session';
import { useAiDraftedWords } from '../words/draft-words';

export interface PublishChecklistProps {
  session: DraftSession;
  onShowLine: (tab: 'lyrics' | 'timing', lineId: string | undefined) => void;
}

/** An unfinished item leads to where it is done. */
export function PublishChecklist({ session, onShowLine }: PublishChecklistProps): ReactElement {
  const { t } = useTranslation();
  const lines = useDraftLines(session);
  const untimedLines = lines.filter(({ startMs }) => startMs === null);
  const linesWithoutSpanish = lines.filter(({ translationEs }) => translationEs === '');
  // An item with no lineId opens the top of the lyrics, where its chip steps through the song.
  const items = [
    { name: 'untimed', count: untimedLines.length, lineId: untimedLines[0]?.id },
    { name: 'readings', count: listUncertainLocations(lines).length, lineId: undefined },
    { name: 'aiDrafts', count: lines.filter(isAiDrafted).length, lineId: undefined },
    { name: 'aiWords', count: useAiDraftedWords(session).length, lineId: undefined },
    { name: 'spanish', count: linesWithoutSpanish.length, lineId: linesWithoutSpanish[0]?.id },
  ] as const;

  return (
    <CardGroup title={t('songEditor.preview.checklist')}>
      {items.map(({ name, count, lineId }) => {
        const title = t(`songEditor.preview.${name}`);
        return count === 0 ? (
          <Row
            key={name}
            title={title}
            value={t('songEditor.preview.none')}
            leading={<Icon name="checkmark-circle" size={22} color="successText" />}
          />
        ) : (
          <Row
            key={name}
            title={title}
            value={String(count)}
            leading={<Icon name="ellipse-outline" size={22} color="warningText" />}
            onPress={() => onShowLine(name === 'untimed' ? 'timing' : 'lyrics', lineId)}
          />
        );
      })}
    </CardGroup>
  );
}
