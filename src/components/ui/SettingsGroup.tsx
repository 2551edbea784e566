import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { FieldError } from './FieldError';
import { SectionHeader } from './SectionHeader';

interface SettingsGroupProps {
  title?: string;
  role?: 'radiogroup';
  error?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function SettingsGroup({
  title,
  role,
  error,
  footer,
  children,
}: SettingsGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionHeader title={title} />}
      <FieldError message={error} />
      <Card role={role} aria-label={role && title} style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="small" color="textMuted" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { gap: 0, paddingVertical: spacing.xxs },
  footer: { paddingHorizontal: spacing.lg },
});
