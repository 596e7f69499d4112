import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CardGroup, SectionLabel } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/row';
import { Skeleton } from '@/components/ui/skeleton';
import { LoadingState } from '@/components/ui/states';
import { showErrorToast } from '@/components/ui/toast';
import { radii } from '@/constants/layout';
import { useSessionStore } from '@/features/account/session-store';
import { promptSignIn } from '@/features/account/sign-in-prompt';
import { useTranslation } from '@/hooks/use-translation';
import { limits } from '@/lib/api/limits.generated';

import { type SongRequest, useOwnRequests, withdrawRequest } from './request-queries';
import { RequestRow } from './request-row';

export function OwnRequests(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore((session) => session.user !== null);
  const { data, error, isLoading, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } =
    useOwnRequests();

  return (
    <YStack gap="$sm">
      <SectionLabel>{t('requests.own')}</SectionLabel>
      {!isSignedIn && (
        <CardGroup>
          <Row
            icon="person"
            title={t('signIn.title')}
            subtitle={t('requests.signInHint')}
            onPress={() => void promptSignIn()}
          />
        </CardGroup>
      )}
      {isLoading && (
        <LoadingState>
          <Skeleton height={88} borderRadius={radii.lg} />
        </LoadingState>
      )}
      {error && <ErrorBanner error={error} onRetry={() => void refetch()} />}
      {data && (
        <RequestList
          requests={data.pages.flatMap((page) => page.items)}
          openCount={data.pages[0]?.openCount ?? 0}
        />
      )}
      {hasNextPage && (
        <Button
          label={t('requests.showMore')}
          variant="link"
          isLoading={isFetchingNextPage}
          onPress={() => void fetchNextPage()}
        />
      )}
    </YStack>
  );
}

function RequestList({ requests, openCount }: { requests: SongRequest[]; openCount: number }): ReactElement {
  const { t } = useTranslation();
  const [selectedRequest, setSelectedRequest] = useState<SongRequest | null>(null);
  const withdrawal = useMutation({
    mutationFn: withdrawRequest,
    onSuccess: () => setSelectedRequest(null),
    onError: showErrorToast,
  });

  if (requests.length === 0) {
    return (
      <CardGroup>
        <Row icon="musical-notes" title={t('requests.emptyTitle')} subtitle={t('requests.emptyMessage')} />
      </CardGroup>
    );
  }

  return (
    <>
      <CardGroup footer={t('requests.openCount', { openCount, limit: limits.openRequests })}>
        {requests.map((request) => (
          <RequestRow key={request.id} request={request} onWithdraw={() => setSelectedRequest(request)} />
        ))}
      </CardGroup>
      {selectedRequest && (
        <ConfirmSheet
          isOpen
          onClose={() => setSelectedRequest(null)}
          title={t('requests.withdrawTitle', { title: selectedRequest.title })}
          message={t('requests.withdrawMessage')}
          confirmLabel={t('requests.withdraw')}
          isLoading={withdrawal.isPending}
          onConfirm={() => withdrawal.mutate(selectedRequest.id)}
        />
      )}
    </>
  );
}
