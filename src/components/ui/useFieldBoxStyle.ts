import type { StyleProp, ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

interface FieldBoxState {
  isInvalid: boolean;
  isFocused?: boolean;
}

/** Returns the bordered box that TextField, SelectField and Stepper share. */
export function useFieldBoxStyle({
  isInvalid,
  isFocused = false,
}: FieldBoxState): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, isFocused && styles.focused, isInvalid && styles.invalid];
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  // A shadow thickens the border without shifting the content, as `borderWidth` would.
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
