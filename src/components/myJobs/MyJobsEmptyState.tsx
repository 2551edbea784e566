import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { JobStatus } from '../../lib/api/models';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';

const STATUS_ICONS: Record<JobStatus, IconName> = {
  open: 'briefcase-outline',
  filled: 'people-outline',
  done: 'checkmark-done-outline',
  cancelled: 'close-circle-outline',
};

interface MyJobsEmptyStateProps {
  status: JobStatus;
  /** Whether the employer has a job in any status. */
  hasJobs: boolean;
}

export function MyJobsEmptyState({ status, hasJobs }: MyJobsEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const variant = hasJobs ? status : 'noJobs';

  return (
    <EmptyState
      icon={hasJobs ? STATUS_ICONS[status] : undefined}
      title={t(`myJobs.empty.${variant}.title`)}
      message={t(`myJobs.empty.${variant}.message`)}
    >
      {(variant === 'noJobs' || variant === 'open') && (
        <Button
          label={t('myJobs.postJob')}
          icon="add"
          onPress={() => navigation.navigate('Home', { screen: 'PostJob' })}
        />
      )}
    </EmptyState>
  );
}
