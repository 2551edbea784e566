import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../lib/hooks/useAccount';
import { LinkRow } from '../ui/LinkRow';

export function JobAlertsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { jobAlert } = useMe();

  return (
    <LinkRow
      icon="megaphone-outline"
      label={t('alerts.title')}
      value={jobAlert ? t('settings.notifications.on') : t('settings.notifications.off')}
      onPress={() => navigation.navigate('JobAlerts')}
    />
  );
}
