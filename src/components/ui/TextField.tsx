import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, type TextInputProps } from 'react-native';

import { spacing, typography } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { countCodePoints } from '../../lib/utils/text';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { useFieldBoxStyle } from './useFieldBoxStyle';

export interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  /** Draws the error border for a field whose message is shown elsewhere. */
  isInvalid?: boolean;
  hint?: string;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** Shows a counter. Longer text is kept, so that a paste is never truncated. */
  maxCodePoints?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isInvalid = Boolean(error),
  hint,
  icon,
  prefix,
  suffix,
  maxCodePoints,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isInvalid, isFocused });
  const counter =
    maxCodePoints === undefined
      ? undefined
      : { count: countCodePoints(inputProps.value ?? ''), max: maxCodePoints };
  const returnKey = inputProps.enterKeyHint ?? inputProps.returnKeyType;

  return (
    <Field label={isLabelHidden ? undefined : label} error={error} hint={hint} counter={counter}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={boxStyle}
      >
        {icon && <Icon name={icon} color="primary" />}
        {prefix !== undefined && <AppText color="textMuted">{prefix}</AppText>}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          // iOS number pads have no return key. The button that replaces it defaults to English.
          inputAccessoryViewButtonLabel={
            returnKey && t(returnKey === 'next' ? 'common.next' : 'common.done')
          }
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {suffix !== undefined && <AppText color="textMuted">{suffix}</AppText>}
      </Pressable>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // No `lineHeight` here: on iOS it moves single-line text off the vertical centre.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The surrounding box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 200,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
