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
  /** Whether the employer has a filled job and no open one. */
  hasOnlyFilledJobs: boolean;
  onShowFilled: () => void;
}

export function MyJobsEmptyState({
  status,
  hasJobs,
  hasOnlyFilledJobs,
  onShowFilled,
}: MyJobsEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const postButtonProps = {
    label: t('myJobs.postJob'),
    icon: 'add',
    onPress: () => navigation.navigate('Home', { screen: 'PostJob' }),
  } as const;

  if (!hasJobs) {
    return (
      <EmptyState title={t('myJobs.empty.noJobs.title')} message={t('myJobs.empty.noJobs.message')}>
        <Button {...postButtonProps} />
      </EmptyState>
    );
  }

  // The last hire moves a job out of Open, which would otherwise look as if it had disappeared.
  if (status === 'open' && hasOnlyFilledJobs) {
    return (
      <EmptyState
        icon={STATUS_ICONS.filled}
        tone="success"
        title={t('myJobs.empty.allFilled.title')}
        message={t('myJobs.empty.allFilled.message')}
      >
        <Button label={t('myJobs.showFilled')} onPress={onShowFilled} />
        <Button {...postButtonProps} variant="tinted" />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon={STATUS_ICONS[status]}
      title={t(`myJobs.empty.${status}.title`)}
      message={t(`myJobs.empty.${status}.message`)}
    >
      {status === 'open' && <Button {...postButtonProps} />}
    </EmptyState>
  );
}
