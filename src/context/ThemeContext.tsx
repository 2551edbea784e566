import { StatusBar } from 'expo-status-bar';
import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useColorScheme, StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createPaperTheme } from '../constants/libraryThemes';
import { darkTheme, lightTheme, type Theme } from '../constants/theme';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds the light and the dark style sheet once, and returns a hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
