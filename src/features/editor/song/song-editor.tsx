import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useTranslation } from '@/hooks/use-translation';

import { AudioCard } from '../audio/audio-card';
import { useDraftAudio } from '../audio/use-draft-audio';
import { DetailsTab } from '../details/details-tab';
import { useMediaUpload } from '../details/use-media-upload';
import { isTimingProblem, listProblems, type Problem } from '../draft/draft-problems';
import type { DraftSession } from '../draft/draft-session';
import { useDraftLifecycle } from '../draft/use-draft-session';
import { LyricsTab } from '../lyrics/lyrics-tab';
import { useAiDrafting } from '../lyrics/use-ai-drafting';
import { TimingTab } from '../timing/timing-tab';
import { PreviewTab } from './preview-tab';
import { PublishBar } from './publish-bar';
import { SaveBanner, SaveStatus } from './save-status';

const TABS = ['details', 'lyrics', 'timing', 'preview'] as const;

type Tab = (typeof TABS)[number];

function getProblemTab(problem: Problem): Tab {
  if (isTimingProblem(problem)) return 'timing';
  return problem.lineId !== undefined || problem.field === 'lines' ? 'lyrics' : 'details';
}

interface SongEditorProps {
  session: DraftSession;
  initialLineId: string | undefined;
  opensTiming: boolean;
}

export function SongEditor({ session, initialLineId, opensTiming }: SongEditorProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const draft = useStore(session.store, (state) => state.draft);
  const content = useStore(session.store, (state) => state.content);
  const lineTab = opensTiming ? 'timing' : 'lyrics';
  const [tab, setTab] = useState<Tab>(content.lines.length > 0 ? lineTab : 'details');
  const [selectedLineId, setSelectedLineId] = useState(initialLineId);
  const [hasOpenedProblem, setHasOpenedProblem] = useState(false);
  const uploads = { audio: useMediaUpload(session, 'audio'), artwork: useMediaUpload(session, 'artwork') };
  const aiDrafting = useAiDrafting(session);
  const problems = listProblems(draft, content, t);
  // A new draft would otherwise open with every field marked red.
  const marksEmptyFields = hasOpenedProblem || content.lines.length > 0;
  const detailProblems = problems.filter(({ code }) => marksEmptyFields || code !== 'required');
  useDraftLifecycle(session);
  useDraftAudio(session);

  function showLine(nextTab: Tab, lineId: string | undefined): void {
    setTab(nextTab);
    setSelectedLineId(lineId);
  }

  function showProblem(problem: Problem): void {
    setHasOpenedProblem(true);
    showLine(getProblemTab(problem), problem.lineId);
  }

  const lineTabProps = { session, problems, selectedLineId, onSelectLine: setSelectedLineId };
  const publishBar = (
    <PublishBar
      session={session}
      problems={problems}
      isBusy={uploads.audio.progress !== null || uploads.artwork.progress !== null || aiDrafting.isRunning}
      onShowProblem={showProblem}
    />
  );

  const header = <ScreenHeader title={t('songEditor.title')} trailing={<SaveStatus session={session} />} />;
  const tabControl = (
    <SegmentedControl
      label={t('editor.sectionsLabel')}
      options={TABS.map((value) => ({ value, label: t(`songEditor.tabs.${value}`) }))}
      value={tab}
      onChange={setTab}
    />
  );

  return (
    <Screen>
      {isShortWindow ? (
        <XStack alignItems="center" paddingRight="$lg">
          <YStack flex={1}>{header}</YStack>
          <YStack flex={1}>{tabControl}</YStack>
        </XStack>
      ) : (
        header
      )}
      <YStack gap="$sm" paddingHorizontal="$lg" paddingBottom="$sm">
        {!isShortWindow && tabControl}
        <SaveBanner session={session} />
        {!isShortWindow && (tab === 'lyrics' || tab === 'timing') && <AudioCard session={session} />}
      </YStack>
      {tab === 'details' && <DetailsTab session={session} problems={detailProblems} uploads={uploads} />}
      {tab === 'lyrics' && <LyricsTab {...lineTabProps} aiDrafting={aiDrafting} />}
      {tab === 'preview' && <PreviewTab session={session} onShowLine={showLine} />}
      {tab === 'timing' ? <TimingTab {...lineTabProps} footer={publishBar} /> : publishBar}
    </Screen>
  );
}
