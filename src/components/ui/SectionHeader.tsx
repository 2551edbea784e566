import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** A count or a date, shown muted after the title. */
  detail?: string | number;
  /** A TextLink at the end of the row. */
  action?: ReactNode;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="small" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  text: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
