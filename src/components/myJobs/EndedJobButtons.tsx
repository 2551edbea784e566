import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../lib/api/models';
import { Button } from '../ui/Button';
import { EqualColumns } from '../ui/EqualColumns';

/** Post again and Rate, as far as a done or cancelled job allows them. */
export function EndedJobButtons({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canRepost = job.allowedActions.includes('repost');
  const canRate = job.allowedActions.includes('rate');
  if (!canRepost && !canRate) return null;

  return (
    <EqualColumns minColumnWidth={120}>
      {canRepost && (
        <Button
          label={t('myJobs.actions.repost')}
          icon="repeat"
          variant="tinted"
          isCompact
          onPress={() => navigation.navigate('JobForm', { mode: 'repost', jobId: job.id })}
        />
      )}
      {canRate && (
        <Button
          label={t('myJobs.actions.rate')}
          icon="star"
          isCompact
          onPress={() => navigation.navigate('Rate', { jobId: job.id })}
        />
      )}
    </EqualColumns>
  );
}
