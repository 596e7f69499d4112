import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { SelectionMark } from '@/components/ui/selection-mark';
import { useTranslation } from '@/hooks/use-translation';

import { PublishedSongRow } from './published-song-row';
import type { RequestMatch } from './request-queries';

interface MatchListProps {
  matches: RequestMatch[];
  /** The match whose names the form holds. It hides the others. */
  confirmedMatch: RequestMatch | undefined;
  onConfirm: (match: RequestMatch) => void;
}

export function MatchList({ matches, confirmedMatch, onConfirm }: MatchListProps): ReactElement | null {
  const { t } = useTranslation();
  if (matches.length === 0) return null;

  return (
    <CardGroup title={t(confirmedMatch ? 'requests.matchConfirmed' : 'requests.matches')}>
      {(confirmedMatch ? [confirmedMatch] : matches).map((match) => {
        const { title, artist, song, voterCount } = match;
        if (song) return <PublishedSongRow key={song.id} song={song} caption={t('requests.inLibrary')} />;

        return (
          <Row
            key={`${title}\n${artist}`}
            title={title}
            subtitle={artist}
            value={voterCount > 0 ? t('requests.votes', { count: voterCount }) : undefined}
            onPress={confirmedMatch ? undefined : () => onConfirm(match)}
            trailing={<SelectionMark isSelected={confirmedMatch !== undefined} />}
          />
        );
      })}
    </CardGroup>
  );
}
