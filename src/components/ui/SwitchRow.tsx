import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { spacing } from '../../constants/theme';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, icon, ...rowProps }: SwitchRowProps): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <RowContent {...rowProps} icon={isNarrowLayout ? undefined : icon}>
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
