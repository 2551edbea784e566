import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFormat } from '../../lib/hooks/useFormat';
import { useToday } from '../../lib/hooks/useToday';
import type { CalendarDate } from '../../lib/utils/calendarDate';
import { AppText } from '../ui/AppText';

export function DaySeparator({ date }: { date: CalendarDate }): ReactElement {
  const { formatDate, formatRelativeDay } = useFormat();
  const today = useToday();

  return (
    <AppText role="heading" variant="caption" color="textMuted" style={styles.separator}>
      {formatRelativeDay(date, today) ?? formatDate(date, 'weekdayMonthDay')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  separator: { alignSelf: 'center', paddingVertical: spacing.sm },
});
