import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../lib/api/models';
import { Tag } from '../ui/Tag';

/** "3 of 4 confirmed". Renders nothing before the first hire and after the job has ended. */
export function ConfirmedCountTag({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const { status, hiredCount, confirmedCount = 0 } = job;
  if (hiredCount === 0 || status === 'done' || status === 'cancelled') return null;

  const isEveryoneConfirmed = confirmedCount === hiredCount;
  return (
    <Tag
      label={t('myJobs.confirmed', { confirmedCount, count: hiredCount })}
      tone={isEveryoneConfirmed ? 'success' : 'neutral'}
      icon={isEveryoneConfirmed ? 'checkmark-circle' : 'time-outline'}
    />
  );
}
