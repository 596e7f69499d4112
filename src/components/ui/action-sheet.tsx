import type { ReactElement } from 'react';

import { CardGroup } from './card';
import { Icon, type IconName } from './icon';
import { Row } from './row';
import { ScalePressable } from './scale-pressable';
import { Sheet } from './sheet';

export interface SheetAction {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** When defined, the action is a radio option with a check mark. */
  isSelected?: boolean;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions: SheetAction[];
}

/** A menu or a single choice. Pressing an action closes the sheet and then runs it. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <CardGroup>
        {actions.map(({ label, onPress, description, icon, isDestructive, isSelected }) => (
          <ScalePressable
            key={label}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            pressedScale={0.99}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          >
            <Row
              title={label}
              subtitle={description}
              icon={icon}
              isDestructive={isDestructive}
              trailing={isSelected && <Icon name="checkmark-circle" size={24} color="accentText" />}
            />
          </ScalePressable>
        ))}
      </CardGroup>
    </Sheet>
  );
}
