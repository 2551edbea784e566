import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, type StyleProp, type ViewStyle } from 'react-native';

import { usePushPermission, useRequestPushPermission } from '../../lib/hooks/usePushPermission';
import { Banner } from '../ui/Banner';

interface PushPermissionBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing once the permission is granted. */
export function PushPermissionBanner({ style }: PushPermissionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  if (permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'blocked'
      ? { label: t('common.openSettings'), onPress: () => void Linking.openSettings() }
      : { label: t('notifications.permission.turnOn'), onPress: requestPermission };

  return (
    <Banner
      tone="primary"
      icon="notifications-off-outline"
      message={t('notifications.permission.message')}
      action={action}
      style={style}
    />
  );
}
