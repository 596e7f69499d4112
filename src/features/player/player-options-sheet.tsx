import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { SegmentedRow } from '@/components/ui/segmented-row';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { WORD_SHEET_HEIGHT_RATIO } from '@/features/dictionary/word-sheet';
import { playback } from '@/features/playback/playback';
import { usePlaybackStore } from '@/features/playback/playback-store';
import { selectPublishedSongId, useSongStore } from '@/features/playback/song-store';
import { ReportLink } from '@/features/reports/report-link';
import { LINE_REPORT_KINDS } from '@/features/reports/report-sheet';
import { DisplayOptions } from '@/features/settings/display-options';
import { useTranslation } from '@/hooks/use-translation';

import { formatRate, PLAYBACK_RATES } from './playback-rates';
import { useCurrentLineGetter } from './use-current-line-getter';

interface PlayerOptionsSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function PlayerOptionsSheet({ isOpen, onClose }: PlayerOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const getCurrentLine = useCurrentLineGetter();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('player.options')}
      maxHeightRatio={WORD_SHEET_HEIGHT_RATIO}
    >
      <StudyLinks onNavigate={onClose} />
      <PlaybackOptions />
      <DisplayOptions />
      {getCurrentLine && (
        <ReportLink
          label={t('reports.reportLine')}
          getTarget={() => ({ lineId: getCurrentLine().id, kinds: LINE_REPORT_KINDS })}
        />
      )}
    </Sheet>
  );
}

function StudyLinks({ onNavigate }: { onNavigate: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const songId = useSongStore(selectPublishedSongId);
  if (songId === null) return null;

  const openScreen = (pathname: '/song/[id]/practice' | '/song/[id]/words'): void => {
    onNavigate();
    router.navigate({ pathname, params: { id: songId } });
  };

  return (
    <CardGroup>
      <Row
        icon="headset"
        title={t('practice.title')}
        subtitle={t('practice.subtitle')}
        onPress={() => openScreen('/song/[id]/practice')}
      />
      <Row
        icon="list"
        title={t('songWords.title')}
        subtitle={t('songWords.subtitle')}
        onPress={() => openScreen('/song/[id]/words')}
      />
    </CardGroup>
  );
}

function PlaybackOptions(): ReactElement {
  const { t, language } = useTranslation();
  const rate = usePlaybackStore((state) => state.rate);
  const lineMode = usePlaybackStore((state) => state.lineMode);

  return (
    <CardGroup title={t('player.playback')}>
      <SegmentedRow
        label={t('player.speed')}
        options={PLAYBACK_RATES.map((value) => ({ value, label: formatRate(value, language) }))}
        value={rate}
        onChange={(value) => playback.setRate(value)}
      />
      <SwitchRow
        title={t('player.pauseAfterLine')}
        subtitle={t('player.pauseAfterLineHelp')}
        value={lineMode === 'pause'}
        onChange={(isOn) => playback.setLineMode(isOn ? 'pause' : 'continuous')}
      />
    </CardGroup>
  );
}
