import { ErrorBoundary } from '@sentry/react-native';
import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { useTranslation } from '@/hooks/use-translation';

interface CrashBoundaryProps {
  /** Leaves the crashed screen. A boundary above the navigator has none. */
  onBack?: () => void;
  children: ReactNode;
}

/** Reports a rendering error and replaces `children` with a way to go on. */
export function CrashBoundary({ onBack, children }: CrashBoundaryProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ErrorBoundary
      fallback={({ resetError }) => (
        <YStack flex={1} backgroundColor="$background">
          <EmptyState
            icon="bandage-outline"
            title={t('crash.title')}
            message={t('crash.message')}
            action={{ label: t('common.retry'), onPress: resetError }}
          >
            {onBack && (
              <Button
                label={t('crash.leave')}
                variant="link"
                onPress={() => {
                  onBack();
                  resetError();
                }}
              />
            )}
          </EmptyState>
        </YStack>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
