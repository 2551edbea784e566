import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountRow } from '../../components/profile/DeleteAccountRow';
import { DirectorySwitchRow } from '../../components/profile/DirectorySwitchRow';
import { PublicPageRow } from '../../components/profile/PublicPageRow';
import { OfflineBanner } from '../../components/query/OfflineBanner';
import { LinkRow } from '../../components/ui/LinkRow';
import { RowContent } from '../../components/ui/RowContent';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SettingsGroup } from '../../components/ui/SettingsGroup';
import { StackHeader } from '../../components/ui/StackHeader';
import { useMe } from '../../lib/hooks/useAccount';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { useSettings } from '../../lib/hooks/useSettings';
import type { RootScreenProps } from '../../navigation/types';

export function PrivacySettingsScreen({
  navigation,
}: RootScreenProps<'PrivacySettings'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { settings, updateSettings } = useSettings();
  const isOffline = useIsOffline();

  return (
    <ScrollScreen header={<StackHeader title={t('settings.privacy.title')} />}>
      <OfflineBanner message={t('settings.offline')} />
      {me.roles.includes('worker') && (
        <SettingsGroup>
          <DirectorySwitchRow
            value={settings.isListedInDirectory}
            isDisabled={isOffline}
            onChange={(isListedInDirectory) => updateSettings({ isListedInDirectory })}
          />
        </SettingsGroup>
      )}
      <SettingsGroup footer={t('settings.privacy.footer')}>
        <LinkRow
          icon="ban-outline"
          label={t('safety.blocked.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <PublicPageRow page="privacy" />
      </SettingsGroup>
      <SettingsGroup title={t('settings.privacy.account')}>
        {me.email !== null && (
          <RowContent
            icon="mail-outline"
            label={t('settings.privacy.email')}
            description={me.email}
          />
        )}
        <PublicPageRow page="delete-account" />
        <DeleteAccountRow />
      </SettingsGroup>
    </ScrollScreen>
  );
}
