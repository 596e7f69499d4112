import type { ReactElement } from 'react';

import { Icon } from './icon';

/** The trailing mark of a row that can be chosen. The row itself tells screen readers its state. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'accentText' : 'textMuted'}
    />
  );
}
