import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useOnboardingForm } from '../../context/OnboardingFormContext';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { DirectorySwitchRow } from '../profile/DirectorySwitchRow';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { RowContent } from '../ui/RowContent';

/** A worker's directory switch, and the reason for the location prompt that ends onboarding. */
export function LocationCard(): ReactElement {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  const { control } = useOnboardingForm();
  const { field: listing } = useController({ control, name: 'isListedInDirectory' });
  const isWorker = useWatch({ control, name: 'roleChoice' }) !== 'employer';

  return (
    <Card variant="outlined" style={styles.card}>
      {isWorker && (
        <>
          <DirectorySwitchRow value={listing.value} onChange={listing.onChange} />
          <Divider />
        </>
      )}
      <RowContent
        icon={isNarrowLayout ? undefined : 'navigate-outline'}
        label={t('auth.area.location')}
        description={isWorker ? t('auth.area.workerLocation') : t('auth.area.employerLocation')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xxs },
});
