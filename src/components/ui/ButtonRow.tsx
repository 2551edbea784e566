import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

/** Stretches buttons across one row, and wraps those whose labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) =>
        button ? <View style={styles.cell}>{button}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The minimum width makes two buttons with short labels equally wide.
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
