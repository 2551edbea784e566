import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLocationPermission } from '../../lib/hooks/useDeviceLocation';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { RowContent } from '../ui/RowContent';

export function LocationPermissionCard(): ReactElement {
  const { t } = useTranslation();
  const { permission = 'undetermined', requestPermission } = useLocationPermission();

  return (
    <Card variant="outlined" style={styles.card}>
      <RowContent
        label={t('auth.area.locationTitle')}
        description={t('auth.area.locationDescription')}
      />
      {permission === 'undetermined' && (
        <Button
          isCompact
          variant="tinted"
          icon="navigate"
          label={t('auth.area.useLocation')}
          onPress={() => void requestPermission()}
        />
      )}
      {permission === 'granted' && (
        <Banner tone="success" message={t('auth.area.locationGranted')} />
      )}
      {(permission === 'denied' || permission === 'blocked') && (
        <Banner tone="neutral" message={t('auth.area.locationDenied')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingTop: spacing.xs },
});
