import { useImperativeHandle, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { OnboardingControl } from '../../lib/hooks/useOnboardingForm';
import { PlaceField } from '../places/PlaceField';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';
import { LocationPermissionCard } from './LocationPermissionCard';

interface AreaStepProps {
  control: OnboardingControl;
  onHomePlaceError: () => void;
}

export function AreaStep({ control, onHomePlaceError }: AreaStepProps): ReactElement {
  const { t } = useTranslation();
  const roleChoice = useWatch({ control, name: 'roleChoice' });
  const { field: homePlace, fieldState } = useController({ control, name: 'homePlace' });
  const { field: listing } = useController({ control, name: 'isListedInDirectory' });
  // react-hook-form calls `focus` on the first invalid field.
  useImperativeHandle(homePlace.ref, () => ({ focus: onHomePlaceError }));

  return (
    <View style={styles.fields}>
      <PlaceField
        label={t('auth.area.homeLabel')}
        hint={t('auth.area.homeHint')}
        error={fieldState.error?.message}
        value={homePlace.value}
        onChange={homePlace.onChange}
      />
      <LocationPermissionCard />
      {roleChoice !== 'employer' && (
        <Card variant="outlined" style={styles.listingCard}>
          <SwitchRow
            label={t('auth.area.listingLabel')}
            description={t('auth.area.listingDescription')}
            value={listing.value}
            onChange={listing.onChange}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  listingCard: { paddingVertical: spacing.xs },
});
