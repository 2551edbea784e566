import { Children, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { spacing } from '../../constants/theme';

interface EqualColumnsProps {
  /** At the default text size. It scales with the user's text size. */
  minColumnWidth: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Gives its children equal widths in a row, and wraps them when they would be too narrow. */
export function EqualColumns({ minColumnWidth, style, children }: EqualColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minColumnWidth * fontScale };

  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (child) => (child ? <View style={columnStyle}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
