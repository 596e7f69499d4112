import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useTranslation } from '@/hooks/use-translation';
import { getErrorCode, getErrorMessage } from '@/lib/api/api-error';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; icon?: IconName };
  /** Further actions, below `action`. */
  children?: ReactNode;
}

/** Fills the free space with an explanation and the next step. */
export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();

  return (
    <YStack
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap={isShortWindow ? '$xs' : '$lg'}
      paddingHorizontal="$xl"
      paddingVertical={isShortWindow ? '$xs' : '$xxl'}
    >
      {!isShortWindow && <StateIcon name={icon} />}
      <YStack gap="$sm" maxWidth={isShortWindow ? 600 : 340}>
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </YStack>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </YStack>
  );
}

function StateIcon({ name }: { name: IconName }): ReactElement {
  return (
    <YStack
      alignItems="center"
      justifyContent="center"
      width={76}
      height={76}
      borderRadius="$xl"
      backgroundColor="$accentTint"
    >
      <Icon name={name} size={34} color="accentText" />
    </YStack>
  );
}

/** Explains a failed load; a connection failure reads "Needs a connection". */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  if (getErrorCode(error) === 'offline') return <OfflineState onRetry={onRetry} />;

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.errorTitle')}
      message={getErrorMessage(error, t)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function OfflineState({ onRetry }: { onRetry?: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('errors.offline')}
      message={t('common.offlineMessage')}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Announces "Loading" and shows its children (skeletons), or a centered spinner without any. */
export function LoadingState({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={{ flexGrow: 1 }}>
      {children ?? (
        <YStack flexGrow={1} justifyContent="center" padding="$xxl">
          <ActivityIndicator aria-hidden size="large" color={colors.accentText} />
        </YStack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: 160, marginTop: spacing.sm },
});
