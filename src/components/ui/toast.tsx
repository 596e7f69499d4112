import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
  showMessage,
} from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useColors } from '@/hooks/use-colors';
import { getErrorMessage } from '@/lib/api/api-error';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

const toastIcons = {
  success: { name: 'checkmark-circle', color: 'successText' },
  info: { name: 'information-circle', color: 'infoText' },
  error: { name: 'alert-circle', color: 'accentText' },
} as const;

interface Toast {
  message: string;
  type?: keyof typeof toastIcons;
  action?: { label: string; onPress: () => void };
}

export function showToast(toast: Toast): void {
  const duration = toast.action || toast.type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  // FlashMessage passes the whole options object to its MessageComponent.
  const options = { message: toast.message, duration, toast };
  showMessage(options);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

/** Shows the translated text for a failed API call or any other thrown value. */
export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), type: 'error' });
}

/** Mounted once, at the root. iOS presents modal screens above the root view, hence the window overlay. */
export function ToastOverlay(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const flashMessage = (
    <FlashMessage animated={!isMotionReduced} position="top" MessageComponent={ToastCard} />
  );
  if (Platform.OS !== 'ios') return flashMessage;

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{flashMessage}</FullWindowOverlay>
  );
}

function ToastCard({ message: options }: MessageComponentProps): ReactElement {
  const { message, type = 'success', action } = (options as typeof options & { toast: Toast }).toast;
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <YStack alignItems="center" paddingTop={insets.top + 8} paddingHorizontal="$lg" pointerEvents="box-none">
      <XStack
        alignItems="center"
        gap={10}
        maxWidth="100%"
        paddingHorizontal="$lg"
        borderRadius="$xl"
        borderWidth={1}
        borderColor="$separator"
        backgroundColor="$surface"
        boxShadow={`0 8px 28px ${colors.shadow}`}
        pointerEvents={action ? 'auto' : 'none'}
      >
        <Icon {...toastIcons[type]} size={22} />
        <Text role="status" variant="label" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="link"
            size="small"
            onPress={() => {
              hideMessage();
              action.onPress();
            }}
          />
        )}
      </XStack>
    </YStack>
  );
}

const styles = StyleSheet.create({ message: { flexShrink: 1, paddingVertical: 14 } });
