import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { spacing } from '../../constants/theme';
import { RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <RowContent {...rowProps}>
      <Switch
        // The native Switch ignores `aria-label`.
        accessibilityLabel={rowProps.label}
        disabled={rowProps.isDisabled}
        hitSlop={spacing.md}
        value={value}
        onValueChange={onChange}
      />
    </RowContent>
  );
}
