import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFormat } from '../../lib/hooks/useFormat';
import { toCalendarDate, type CalendarDate } from '../../lib/utils/calendarDate';
import { AppText } from '../ui/AppText';

export function DaySeparator({ date }: { date: CalendarDate }): ReactElement {
  const { formatDate, formatRelativeDay } = useFormat();

  return (
    <AppText role="heading" variant="caption" color="textMuted" style={styles.separator}>
      {formatRelativeDay(date, toCalendarDate(new Date())) ?? formatDate(date, 'weekdayMonthDay')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  separator: { alignSelf: 'center', paddingVertical: spacing.sm },
});
