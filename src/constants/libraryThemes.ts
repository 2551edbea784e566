import type { Theme as NavigationTheme } from '@react-navigation/native';
import type { CalendarProps } from 'react-native-calendars';
import type { MD3Theme } from 'react-native-paper';
import { configureFonts, DefaultTheme } from 'react-native-paper';

import { fontFamilies, typography, type Theme } from './theme';

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  // Paper's Babel plugin has no mapping for MD3DarkTheme: importing it bundles every component.
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textMuted,
      error: colors.danger,
      onError: colors.onDanger,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.extraBold, fontWeight: 'normal' },
    },
  };
}

export function createCalendarTheme({ colors }: Theme): CalendarProps['theme'] {
  return {
    calendarBackground: colors.surface,
    arrowColor: colors.primary,
    monthTextColor: colors.text,
    textSectionTitleColor: colors.textMuted,
    dayTextColor: colors.text,
    todayTextColor: colors.primary,
    textDisabledColor: colors.inputBorder,
    selectedDayBackgroundColor: colors.primary,
    selectedDayTextColor: colors.onPrimary,
    textMonthFontFamily: fontFamilies.bold,
    textMonthFontSize: typography.heading.fontSize,
    textMonthFontWeight: 'normal',
    textDayHeaderFontFamily: fontFamilies.medium,
    textDayFontFamily: fontFamilies.medium,
    textDayFontWeight: 'normal',
  };
}
