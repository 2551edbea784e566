import type { ReactElement, Ref } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { typography, type ColorName } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** WCAG requires text to scale to 200%; the largest iOS setting would exceed 300%. */
export const MAX_FONT_SCALE = 2;

/** Titles grow less than body text, as the systems' own do, so that a word still fits a line. */
const MAX_TITLE_FONT_SCALE = 1.6;

/** A header does not scroll, so a larger title would leave too little room for the content. */
export const MAX_HEADER_FONT_SCALE = 1.3;

/** Exempts text from the text size setting, where the shape around it cannot grow. */
export const fixedSizeTextProps = { allowFontScaling: false, testID: 'fixed-size-text' };

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const isTitle = typography[variant].fontSize >= typography.title.fontSize;

  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
