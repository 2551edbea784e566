import type { Notification } from '../api/models';
import { toCalendarDate, type CalendarDate } from './calendarDate';

export type NotificationListRow =
  | { type: 'day'; id: CalendarDate }
  | { type: 'notification'; id: string; notification: Notification };

/** Inserts a header before the first notification of each day in the device's time zone. */
export function buildNotificationRows(notifications: Notification[]): NotificationListRow[] {
  const rows: NotificationListRow[] = [];
  let previousDate: CalendarDate | undefined;
  for (const notification of notifications) {
    const date = toCalendarDate(new Date(notification.createdAt));
    if (date !== previousDate) rows.push({ type: 'day', id: date });
    rows.push({ type: 'notification', id: notification.id, notification });
    previousDate = date;
  }
  return rows;
}
