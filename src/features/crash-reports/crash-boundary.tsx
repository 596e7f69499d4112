import { ErrorBoundary } from '@sentry/react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';

interface CrashBoundaryProps {
  /** Leaves the crashed screen. A boundary above the navigator has none. */
  onBack?: () => void;
  children: ReactNode;
}

/** Reports a rendering error and replaces `children` with a way to go on. */
export function CrashBoundary({ onBack, children }: CrashBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <ErrorBoundary
      fallback={({ resetError }) => (
        // Not a Screen: the boundary at the root is above the safe area provider.
        <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={{ flexGrow: 1 }}>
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
        </ScrollView>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
