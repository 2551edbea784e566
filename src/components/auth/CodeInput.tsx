import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { AppText } from '../ui/AppText';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  /** The server rejected `value`. Typing or pasting then starts a new code. */
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over the cells, so that paste and autofill work as in any other field. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  // The input has no maxLength, which would truncate a pasted "012 345" before this runs.
  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    const startIndex = isInvalid && digits.length > CODE_LENGTH ? CODE_LENGTH : 0;
    onChange(digits.slice(startIndex, startIndex + CODE_LENGTH));
  }

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isFocused && index === value.length && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('auth.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor={colors.transparent}
        value={value}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 50,
    minHeight: 60,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderWidth: 2, borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: colors.transparent, opacity: 0.02 },
}));
