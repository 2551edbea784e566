import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { ScalePressable } from './ScalePressable';

const INDICATOR_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps extends RowContentProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isChecked, onPress, ...rowProps }: ChoiceRowProps): ReactElement {
  const icons = INDICATOR_ICONS[role];

  return (
    <ScalePressable
      role={role}
      aria-checked={isChecked}
      disabled={rowProps.isDisabled}
      onPress={() => onPress()}
    >
      <RowContent {...rowProps}>
        <Icon
          name={isChecked ? icons.checked : icons.unchecked}
          size={26}
          color={isChecked && !rowProps.isDisabled ? 'primary' : 'inputBorder'}
        />
      </RowContent>
    </ScalePressable>
  );
}
