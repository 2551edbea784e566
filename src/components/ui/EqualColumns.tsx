import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../constants/theme';

interface EqualColumnsProps {
  /** A child whose content is wider than this gets a wider column, so that its text does not wrap. */
  minColumnWidth: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Gives its children equal widths in a row, and wraps those that do not fit onto another row. */
export function EqualColumns({ minColumnWidth, style, children }: EqualColumnsProps): ReactElement {
  function renderColumn(child: ReactNode): ReactElement | null {
    if (!child) return null;

    // On the inner view, the minimum becomes part of the column's flex basis.
    return (
      <View style={styles.column}>
        <View style={{ minWidth: minColumnWidth }}>{child}</View>
      </View>
    );
  }

  return <View style={[styles.row, style]}>{Children.map(children, renderColumn)}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
