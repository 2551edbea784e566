import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

export interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** An avatar or category icon, in place of `icon`. */
  leading?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** The layout of a settings or menu row. `children` are placed at its end. */
export function RowContent({
  label,
  description,
  icon,
  leading,
  isDestructive = false,
  isDisabled = false,
  children,
}: RowContentProps & { children?: ReactNode }): ReactElement {
  const tone = isDestructive ? 'danger' : 'primary';
  const labelColor = isDestructive ? 'danger' : 'text';

  return (
    <View style={styles.row}>
      {leading}
      {icon && <IconCircle icon={icon} size={36} tone={isDisabled ? 'neutral' : tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDisabled ? 'textMuted' : labelColor}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="small" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  text: { flex: 1 },
});
