import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../lib/api/models';
import { useHasJobStarted } from '../../lib/hooks/useHasJobStarted';
import { Tag } from '../ui/Tag';

/** "3 of 4 confirmed". Renders only from the first hire until the job starts or ends. */
export function ConfirmedCountTag({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const { status, hiredCount, confirmedCount = 0 } = job;
  const hasStarted = useHasJobStarted(job);
  if (hiredCount === 0 || hasStarted || status === 'done' || status === 'cancelled') return null;

  const isEveryoneConfirmed = confirmedCount === hiredCount;
  return (
    <Tag
      label={t('myJobs.confirmed', { confirmedCount, count: hiredCount })}
      tone={isEveryoneConfirmed ? 'success' : 'neutral'}
      icon={isEveryoneConfirmed ? 'checkmark-circle' : 'time-outline'}
    />
  );
}
