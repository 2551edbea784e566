import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../lib/hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText role="alert" variant="label" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flexShrink: 1 },
});
