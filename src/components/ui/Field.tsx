import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface FieldProps {
  label?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
  hint?: string;
  counter?: { count: number; max: number };
  children: ReactNode;
}

/** Lays out a label above a control, and its error, hint and counter below. */
export function Field({ label, error, hint, counter, children }: FieldProps): ReactElement {
  const hasFooter = Boolean(error) || Boolean(hint) || counter !== undefined;

  return (
    <View style={styles.field}>
      {label !== undefined && <AppText variant="label">{label}</AppText>}
      {children}
      {hasFooter && (
        <View style={styles.footer}>
          <View style={styles.message}>
            <FieldError message={error} />
            {!error && hint !== undefined && (
              <AppText variant="caption" color="textMuted">
                {hint}
              </AppText>
            )}
          </View>
          {counter && (
            <AppText variant="caption" color={counter.count > counter.max ? 'danger' : 'textMuted'}>
              {`${counter.count} / ${counter.max}`}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + spacing.xxs },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
