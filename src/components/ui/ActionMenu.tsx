import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { RowContent } from './RowContent';
import { ScalePressable } from './ScalePressable';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** A second line, such as the reason why the action is disabled. */
  description?: string;
}

interface ActionMenuProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  actions: MenuAction[];
}

/** A menu in a bottom sheet, within reach of the thumb. It closes when an action is chosen. */
export function ActionMenu({ isVisible, onClose, title, actions }: ActionMenuProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <View>
        {actions.map(({ onPress, ...rowProps }) => (
          <ScalePressable
            key={rowProps.label}
            disabled={rowProps.isDisabled}
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            <RowContent {...rowProps} />
          </ScalePressable>
        ))}
      </View>
    </Sheet>
  );
}
