import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useFormat } from '../../lib/hooks/useFormat';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { useToday } from '../../lib/hooks/useToday';
import { toCalendarDate, toClockTime } from '../../lib/utils/calendarDate';
import { Banner } from '../ui/Banner';

interface OfflineBannerProps {
  /** When the data on screen was fetched, in epoch milliseconds. */
  savedAt?: number;
  /** Replaces the default text, to say which action needs a connection. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while online. */
export function OfflineBanner({
  savedAt,
  message,
  style,
}: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const today = useToday();
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  function getDefaultMessage(): string {
    if (!savedAt) return t('common.offline');

    const savedDate = toCalendarDate(new Date(savedAt));
    const time = formatTime(toClockTime(new Date(savedAt)));
    if (savedDate === today) return t('common.offlineSavedAt', { time });
    return t('common.offlineSavedOn', { date: formatDate(savedDate, 'monthDay'), time });
  }

  return (
    <Banner icon="cloud-offline-outline" message={message ?? getDefaultMessage()} style={style} />
  );
}
