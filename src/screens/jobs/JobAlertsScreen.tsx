import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadiusField } from '../../components/jobs/RadiusField';
import { CategoryFilterChips } from '../../components/jobSearch/CategoryFilterChips';
import { JobAlertIntro } from '../../components/jobSearch/JobAlertIntro';
import { PushPermissionBanner } from '../../components/notifications/PushPermissionBanner';
import { ErrorBanner } from '../../components/query/ErrorBanner';
import { ActionBar } from '../../components/ui/ActionBar';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { EqualColumns } from '../../components/ui/EqualColumns';
import { Field } from '../../components/ui/Field';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useJobSearch } from '../../context/JobSearchContext';
import type { Me } from '../../lib/api/models';
import { useMe, useUpdateMe } from '../../lib/hooks/useAccount';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { useRequestPushPermission } from '../../lib/hooks/usePushPermission';
import { showSuccessToast } from '../../lib/toast';
import type { RootScreenProps } from '../../navigation/types';

export function JobAlertsScreen({ navigation }: RootScreenProps<'JobAlerts'>): ReactElement {
  const { t } = useTranslation();
  const { jobAlert: savedAlert } = useMe();
  const { filters } = useJobSearch();
  const updateMe = useUpdateMe();
  const requestPushPermission = useRequestPushPermission();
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
      <ErrorBanner error={updateMe.error} />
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
    <ScrollScreen
      background="surface"
      header={<StackHeader title={t('alerts.title')} />}
      footer={actionBar}
    >
      <JobAlertIntro />
      {savedAlert && <PushPermissionBanner />}
      <RadiusField value={radiusKm} onChange={setRadiusKm} />
      <Field label={t('jobs.filters.categories')}>
        <ChipGroup>
          <CategoryFilterChips value={categories} onChange={setCategories} />
        </ChipGroup>
      </Field>
    </ScrollScreen>
  );
}
