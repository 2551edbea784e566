import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { IconName } from './Icon';
import { Segment } from './Segment';

interface SegmentedControlProps<Value> {
  /** The accessible name of the radio group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Segment
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
