import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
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
    <View style={styles.row}>
      {/* A larger touch target for the switch. Screen readers and keyboards use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={rowProps.isDisabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <RowContent {...rowProps} icon={isNarrowLayout ? undefined : icon} />
      </Pressable>
      <Switch
        // The native Switch ignores `aria-label`.
        accessibilityLabel={rowProps.label}
        disabled={rowProps.isDisabled}
        value={value}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingRight: spacing.md },
});
