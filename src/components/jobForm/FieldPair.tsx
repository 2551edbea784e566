import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';

const MIN_FIELD_WIDTH = 136;

interface FieldPairProps {
  children: [ReactElement, ReactElement];
}

/** Places two fields side by side, or stacks them on a narrow screen or with large text. */
export function FieldPair({ children: [first, second] }: FieldPairProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };

  return (
    <View style={styles.row}>
      <View style={fieldStyle}>{first}</View>
      <View style={fieldStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
