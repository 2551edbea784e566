import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** A count or a date, shown muted after the title. */
  detail?: string | number;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="small" color="textMuted">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
  },
});
