import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { CODE_LENGTH, parseCodeInput } from '../../lib/utils/signInCode';
import { AppText } from '../ui/AppText';

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over the cells, so that paste and autofill work as in any other field. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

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
        // On Android, 'one-time-code' means a code from an SMS.
        autoComplete={Platform.OS === 'android' ? 'email-otp' : 'one-time-code'}
        selectionColor={colors.transparent}
        value={value}
        // There is no maxLength, which would truncate a pasted "012 345" before it is parsed.
        onChangeText={(text) => onChange(parseCodeInput(text, value))}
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
    maxWidth: 60,
    minHeight: 60,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderWidth: 2, borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: colors.transparent, opacity: 0.02, outlineStyle: 'solid', outlineWidth: 0 },
}));
