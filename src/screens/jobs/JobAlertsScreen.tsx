import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RadiusField } from '../../components/jobs/RadiusField';
import { CategoryFilterChips } from '../../components/jobSearch/CategoryFilterChips';
import { PushPermissionBanner } from '../../components/notifications/PushPermissionBanner';
import { ActionBar } from '../../components/ui/ActionBar';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { EqualColumns } from '../../components/ui/EqualColumns';
import { Field } from '../../components/ui/Field';
import { IconCircle } from '../../components/ui/IconCircle';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { StackHeader } from '../../components/ui/StackHeader';
import { spacing } from '../../constants/theme';
import { useJobSearch } from '../../context/JobSearchContext';
import type { Me } from '../../lib/api/models';
import { useMe, useUpdateMe } from '../../lib/hooks/useAccount';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { useRequestPushPermission } from '../../lib/hooks/usePushPermission';
import { showSuccessToast } from '../../lib/toast';
import type { RootScreenProps } from '../../navigation/types';

export function JobAlertsScreen({ navigation }: RootScreenProps<'JobAlerts'>): ReactElement {
  const { t } = useTranslation();
  const { jobAlert: savedAlert, homeLabel } = useMe();
  const { filters } = useJobSearch();
  const updateMe = useUpdateMe();
  const requestPushPermission = useRequestPushPermission();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [radiusKm, setRadiusKm] = useState((savedAlert ?? filters).radiusKm);
  const [categories, setCategories] = useState((savedAlert ?? filters).categories);
  const isTurningOff = updateMe.isPending && updateMe.variables.jobAlert === null;
  const isSaving = updateMe.isPending && !isTurningOff;

  function saveAlert(jobAlert: Me['jobAlert']): void {
    updateMe.mutate(
      { jobAlert },
      {
        onSuccess: () => {
          if (jobAlert) requestPushPermission();
          showSuccessToast(jobAlert ? t('alerts.saved') : t('alerts.turnedOff'));
          navigation.goBack();
        },
      },
    );
  }

  const actionBar = (
    <ActionBar note={isOffline ? t('common.offlineAction') : undefined}>
      {updateMe.error && <Banner tone="danger" message={getErrorMessage(updateMe.error)} />}
      <EqualColumns minColumnWidth={136}>
        {savedAlert && (
          <Button
            label={t('alerts.turnOff')}
            variant="outline"
            isLoading={isTurningOff}
            isDisabled={isOffline || isSaving}
            onPress={() => saveAlert(null)}
          />
        )}
        <Button
          label={savedAlert ? t('common.save') : t('alerts.turnOn')}
          isLoading={isSaving}
          isDisabled={isOffline || isTurningOff}
          onPress={() => saveAlert({ radiusKm, categories })}
        />
      </EqualColumns>
    </ActionBar>
  );

  return (
    <ScrollScreen header={<StackHeader title={t('alerts.title')} />} footer={actionBar}>
      <View style={styles.intro}>
        <IconCircle icon="notifications" size={72} tone={savedAlert ? 'success' : 'primary'} />
        <AppText role="heading" variant="title" align="center">
          {savedAlert ? t('alerts.isOn') : t('alerts.headline')}
        </AppText>
        <AppText color="textMuted" align="center">
          {t('alerts.intro', { homeLabel })}
        </AppText>
      </View>
      {savedAlert && <PushPermissionBanner />}
      <Card>
        <RadiusField value={radiusKm} onChange={setRadiusKm} />
      </Card>
      <Card>
        <Field label={t('jobs.filters.categories')}>
          <ChipGroup>
            <CategoryFilterChips value={categories} onChange={setCategories} />
          </ChipGroup>
        </Field>
      </Card>
      <AppText variant="small" color="textMuted" align="center">
        {t('alerts.limits')}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  intro: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
