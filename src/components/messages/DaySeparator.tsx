import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFormatDayHeading } from '../../lib/hooks/useFormatTimestamp';
import type { CalendarDate } from '../../lib/utils/calendarDate';
import { AppText } from '../ui/AppText';

export function DaySeparator({ date }: { date: CalendarDate }): ReactElement {
  const formatDayHeading = useFormatDayHeading();

  return (
    <AppText role="heading" variant="caption" color="textMuted" style={styles.separator}>
      {formatDayHeading(date)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  separator: { alignSelf: 'center', paddingVertical: spacing.sm },
});
