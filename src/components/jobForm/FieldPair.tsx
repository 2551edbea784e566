import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { EqualColumns } from '../ui/EqualColumns';

/** Places two fields side by side, or stacks them on a narrow screen or with large text. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  return (
    <EqualColumns minColumnWidth={136} style={styles.pair}>
      {children}
    </EqualColumns>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.md },
});
