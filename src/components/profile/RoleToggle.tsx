import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { useSettings } from '../../lib/hooks/useSettings';
import { OfflineBanner } from '../query/OfflineBanner';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';

export function RoleToggle(): ReactElement {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const isOffline = useIsOffline();

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('settings.role.label')}
        options={[
          { value: 'worker', label: t('settings.role.worker'), icon: 'hammer' },
          { value: 'employer', label: t('settings.role.employer'), icon: 'home' },
        ]}
        value={settings.activeRole}
        isDisabled={isOffline}
        onChange={(activeRole) => updateSettings({ activeRole })}
      />
      <OfflineBanner message={t('settings.role.offline')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
});
