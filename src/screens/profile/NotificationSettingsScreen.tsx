import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PushPermissionBanner } from '../../components/notifications/PushPermissionBanner';
import { JobAlertsRow } from '../../components/profile/JobAlertsRow';
import { OfflineBanner } from '../../components/query/OfflineBanner';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SettingsGroup } from '../../components/ui/SettingsGroup';
import { StackHeader } from '../../components/ui/StackHeader';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useMe } from '../../lib/hooks/useAccount';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { useSettings } from '../../lib/hooks/useSettings';
import { toggleItem } from '../../lib/utils/selection';

const TOPIC_ROWS = [
  { topic: 'messages', icon: 'chatbubble-outline' },
  { topic: 'applications', icon: 'people-outline' },
  { topic: 'job_updates', icon: 'briefcase-outline' },
  { topic: 'reminders', icon: 'alarm-outline' },
] as const;

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { settings, updateSettings } = useSettings();
  const isOffline = useIsOffline();

  return (
    <ScrollScreen header={<StackHeader title={t('settings.notifications.title')} />}>
      <OfflineBanner message={t('settings.offline')} />
      <PushPermissionBanner />
      <SettingsGroup title={t('settings.notifications.channels')}>
        <SwitchRow
          icon="phone-portrait-outline"
          label={t('settings.notifications.push')}
          description={t('settings.notifications.pushDescription')}
          value={settings.isPushEnabled}
          isDisabled={isOffline}
          onChange={(isPushEnabled) => updateSettings({ isPushEnabled })}
        />
        {me.email !== null && (
          <SwitchRow
            icon="mail-outline"
            label={t('settings.notifications.email')}
            description={t('settings.notifications.emailDescription')}
            value={settings.isEmailEnabled}
            isDisabled={isOffline}
            onChange={(isEmailEnabled) => updateSettings({ isEmailEnabled })}
          />
        )}
      </SettingsGroup>
      <SettingsGroup
        title={t('settings.notifications.topicsTitle')}
        footer={t('settings.notifications.topicsFooter')}
      >
        {TOPIC_ROWS.map(({ topic, icon }) => (
          <SwitchRow
            key={topic}
            icon={icon}
            label={t(`settings.notifications.topics.${topic}.label`)}
            description={t(`settings.notifications.topics.${topic}.description`)}
            value={!settings.mutedTopics.includes(topic)}
            isDisabled={isOffline}
            onChange={() =>
              updateSettings({ mutedTopics: toggleItem(settings.mutedTopics, topic) })
            }
          />
        ))}
      </SettingsGroup>
      {me.roles.includes('worker') && (
        <SettingsGroup>
          <JobAlertsRow />
        </SettingsGroup>
      )}
    </ScrollScreen>
  );
}
