import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FinishProfileCard } from '../../components/profile/FinishProfileCard';
import { JobAlertsRow } from '../../components/profile/JobAlertsRow';
import { ProfileHeader } from '../../components/profile/ProfileHeader';
import { RatingSummary } from '../../components/profile/RatingSummary';
import { RoleToggle } from '../../components/profile/RoleToggle';
import { SignOutRow } from '../../components/profile/SignOutRow';
import { useRefreshControl } from '../../components/query/useRefreshControl';
import { LinkRow } from '../../components/ui/LinkRow';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SettingsGroup } from '../../components/ui/SettingsGroup';
import { LANGUAGE_NAMES } from '../../constants/spokenLanguages';
import { useTheme } from '../../context/ThemeContext';
import { useMe, useMeQuery } from '../../lib/hooks/useAccount';
import { useLanguage } from '../../lib/hooks/useLanguage';
import type { TabScreenProps } from '../../navigation/types';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = useLanguage();
  const me = useMe();
  const refreshControl = useRefreshControl(useMeQuery());
  const isWorker = me.roles.includes('worker');

  return (
    <Screen background="primaryTint">
      <ScrollContent refreshControl={refreshControl} style={{ backgroundColor: colors.background }}>
        <ProfileHeader user={me}>
          <RatingSummary
            ratingAvg={me.ratingAvg}
            ratingCount={me.ratingCount}
            detail={
              me.jobsCompleted > 0
                ? t('profile.jobsDone', { count: me.jobsCompleted })
                : me.homeLabel
            }
          />
        </ProfileHeader>
        <RoleToggle />
        {me.activeRole === 'worker' && <FinishProfileCard />}
        <SettingsGroup>
          <LinkRow
            icon="create-outline"
            label={t('profile.edit.title')}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <LinkRow
            icon="eye-outline"
            label={t('settings.publicProfile')}
            onPress={() => navigation.navigate('UserProfile', { userId: me.id })}
          />
          {isWorker && (
            <LinkRow
              icon="receipt-outline"
              label={t('workRecord.title')}
              onPress={() => navigation.navigate('WorkRecord')}
            />
          )}
          {isWorker && <JobAlertsRow />}
        </SettingsGroup>
        <SettingsGroup>
          <LinkRow
            icon="notifications-outline"
            label={t('settings.notifications.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <LinkRow
            icon="globe-outline"
            label={t('settings.language.title')}
            value={LANGUAGE_NAMES[language]}
            onPress={() => navigation.navigate('Language')}
          />
          <LinkRow
            icon="shield-checkmark-outline"
            label={t('settings.privacy.title')}
            onPress={() => navigation.navigate('PrivacySettings')}
          />
          <LinkRow
            icon="help-circle-outline"
            label={t('safety.help.title')}
            onPress={() => navigation.navigate('Help')}
          />
          <LinkRow
            icon="information-circle-outline"
            label={t('settings.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </SettingsGroup>
        <SettingsGroup>
          <SignOutRow />
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}
