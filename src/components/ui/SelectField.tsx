import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { useFieldBoxStyle } from './useFieldBoxStyle';

interface SelectFieldProps {
  label: string;
  value?: string;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  hint?: string;
  onPress: () => void;
}

/** A button that looks like a field and opens a picker. */
export function SelectField({
  label,
  value,
  placeholder,
  icon,
  error,
  hint,
  onPress,
}: SelectFieldProps): ReactElement {
  const boxStyle = useFieldBoxStyle({ isInvalid: Boolean(error) });

  return (
    <Field label={label} error={error} hint={hint}>
      <ScalePressable
        aria-label={label}
        aria-valuetext={value}
        accessibilityHint={error ?? hint}
        onPress={() => onPress()}
        style={boxStyle}
      >
        {icon && <Icon name={icon} color="primary" />}
        <AppText
          color={value === undefined ? 'textMuted' : 'text'}
          numberOfLines={2}
          style={styles.value}
        >
          {value ?? placeholder}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </ScalePressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
