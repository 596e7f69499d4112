import { styled } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Text } from './text';

export const Card = styled(YStack, { padding: '$lg', borderRadius: '$lg', backgroundColor: '$surface' });

export const Separator = styled(YStack, { height: 1, opacity: 0.7, backgroundColor: '$separator' });

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <YStack paddingHorizontal="$xs">
      <Text role="heading" variant="label" color="textMuted">
        {children}
      </Text>
    </YStack>
  );
}

interface CardGroupProps {
  title?: string;
  footer?: string;
  /** Rows. A separator is drawn between direct children. */
  children: ReactNode;
}

export function CardGroup({ title, footer, children }: CardGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <YStack gap="$sm">
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <Card padding={0} overflow="hidden">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <YStack paddingHorizontal="$xs">
          <Text variant="caption" color="textMuted">
            {footer}
          </Text>
        </YStack>
      )}
    </YStack>
  );
}
