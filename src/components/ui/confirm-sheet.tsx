import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { useTranslation } from '@/hooks/use-translation';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until the owner closes it, so it can show progress through `isLoading`. */
  onConfirm: () => void;
  isLoading?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isLoading,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps}>
      <YStack paddingHorizontal="$xs" marginTop={-8}>
        <Text color="textMuted">{message}</Text>
      </YStack>
      <YStack gap="$sm">
        <Button label={confirmLabel} onPress={onConfirm} isLoading={isLoading} />
        <Button label={cancelLabel ?? t('common.cancel')} variant="neutral" onPress={sheetProps.onClose} />
      </YStack>
    </Sheet>
  );
}
