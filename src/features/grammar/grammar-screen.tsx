import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { radii } from '@/constants/layout';
import { ReportLink } from '@/features/reports/report-link';
import { LINE_REPORT_KINDS } from '@/features/reports/report-sheet';
import { LineCard } from '@/features/tutor/line-card';
import { openLineScreen } from '@/features/tutor/line-navigation';
import { LineScreen, type LineScreenContentProps } from '@/features/tutor/line-screen';
import { useTranslation } from '@/hooks/use-translation';

import { BreakdownSections } from './breakdown-sections';
import { useGrammarBreakdown } from './use-grammar-breakdown';

const SECTION_SKELETON_HEIGHTS = [84, 180, 140];

export function GrammarScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <LineScreen
      title={t('grammar.title')}
      signedOutMessage={t('grammar.signedOut')}
      renderContent={(props) => <GrammarContent {...props} />}
    />
  );
}

function GrammarContent({ line, onLineTokenPress, onWordPress }: LineScreenContentProps): ReactElement {
  const { t, language } = useTranslation();
  const { data: breakdown, error, isFetching, refetch } = useGrammarBreakdown(line, language);
  const hasFailed = !breakdown && !isFetching;

  return (
    <>
      <ScreenScrollView>
        <LineCard line={line} onTokenPress={onLineTokenPress} />
        {breakdown && (
          <>
            <BreakdownSections breakdown={breakdown} onWordPress={onWordPress} />
            <ReportLink getTarget={() => ({ lineId: line.id, kinds: ['grammar', ...LINE_REPORT_KINDS] })} />
          </>
        )}
        {!breakdown && isFetching && <BreakdownSkeleton />}
        {hasFailed && <ErrorState error={error} onRetry={refetch} />}
      </ScreenScrollView>
      {!hasFailed && (
        <ScreenFooter>
          <Button
            label={t('grammar.askFollowUp')}
            icon="chatbubble-ellipses"
            variant={breakdown ? 'primary' : 'tinted'}
            onPress={() => openLineScreen('/tutor', line)}
          />
        </ScreenFooter>
      )}
    </>
  );
}

function BreakdownSkeleton(): ReactElement {
  return (
    <LoadingState>
      <YStack gap="$xl">
        {SECTION_SKELETON_HEIGHTS.map((height) => (
          <YStack key={height} gap="$sm">
            <Skeleton width={96} height={16} />
            <Skeleton height={height} borderRadius={radii.lg} />
          </YStack>
        ))}
      </YStack>
    </LoadingState>
  );
}
