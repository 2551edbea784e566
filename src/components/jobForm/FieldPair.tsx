import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { Field } from '../ui/Field';

interface FieldPairProps {
  firstError?: string;
  secondError?: string;
  hint?: string;
  children: [ReactElement, ReactElement];
}

/** Places two fields side by side above one full-width message, or stacks them in a narrow layout. */
export function FieldPair({
  firstError,
  secondError,
  hint,
  children: [first, second],
}: FieldPairProps): ReactElement {
  const isNarrow = useIsNarrowLayout();

  if (isNarrow) {
    return (
      <>
        <Field error={firstError}>{first}</Field>
        <Field error={secondError} hint={hint}>
          {second}
        </Field>
      </>
    );
  }

  return (
    <Field error={firstError ?? secondError} hint={hint}>
      <View style={styles.row}>
        <View style={styles.column}>{first}</View>
        <View style={styles.column}>{second}</View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
