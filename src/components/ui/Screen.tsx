import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';

export type ScreenBackground = 'background' | 'surface' | 'primaryTint';

interface ScreenProps {
  background?: ScreenBackground;
  children: ReactNode;
}

/** The root of a screen. It clears the status bar; lists and bars handle the bottom inset. */
export function Screen({ background = 'background', children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors[background] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
