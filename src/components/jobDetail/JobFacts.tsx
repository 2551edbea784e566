import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../lib/api/models';
import { useJobText } from '../../lib/hooks/useJobText';
import { useLocationLabel } from '../../lib/hooks/useSearchLabels';
import { useToday } from '../../lib/hooks/useToday';
import { formatAddress } from '../../lib/utils/jobLocation';
import { getWorkerStatus } from '../../lib/utils/workerStatus';
import { DetailRow } from './DetailRow';

/** When a job is, where it is, and how many workers it needs. */
export function JobFacts({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const jobText = useJobText();
  const today = useToday(job.timeZone);

  return (
    <>
      <DetailRow
        icon="calendar"
        title={jobText.formatDay(job, today)}
        detail={jobText.formatTimeRange(job)}
      />
      <LocationRow job={job} />
      {job.status === 'open' ? (
        <DetailRow
          icon="people"
          title={t('jobDetail.workersNeeded', { count: job.workersNeeded })}
          detail={t('jobDetail.spotsLeft', { count: job.workersNeeded - job.hiredCount })}
        />
      ) : (
        <DetailRow
          icon="people"
          title={t('jobDetail.workerCount', { count: job.workersNeeded })}
          detail={t('jobDetail.hiredCount', { count: job.hiredCount })}
        />
      )}
    </>
  );
}

function LocationRow({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const locationLabel = useLocationLabel(job);
  const status = getWorkerStatus(job);

  // A hired worker has the address in HiredAddressCard.
  if (job.address !== undefined && status !== 'hired') {
    return <DetailRow icon="location" title={formatAddress(job)} detail={job.arrivalNotes} />;
  }

  const canBeHired = status === 'applied' || job.allowedActions.includes('apply');
  return (
    <DetailRow
      icon="location"
      title={locationLabel}
      detail={canBeHired ? t('jobDetail.addressHidden') : undefined}
    />
  );
}
