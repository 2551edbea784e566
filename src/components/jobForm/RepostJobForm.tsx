import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../lib/hooks/useAccount';
import { useApplicants } from '../../lib/hooks/useApplicants';
import { usePublishJob } from '../../lib/hooks/useJobMutations';
import { useJob } from '../../lib/hooks/useJobs';
import { getRepostValues } from '../../lib/utils/jobFormValues';
import { JobForm } from './JobForm';
import { JobFormFallback } from './JobFormFallback';
import { useFinishPublishing } from './useFinishPublishing';

export function RepostJobForm({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const jobQuery = useJob(jobId);
  const applicantsQuery = useApplicants(jobId);
  const publishJob = usePublishJob();
  const finishPublishing = useFinishPublishing();

  if (!jobQuery.data) return <JobFormFallback mode="repost" query={jobQuery} />;
  // A cached list can predate the last hires, and the form reads its invitees only once.
  if (!applicantsQuery.data || !applicantsQuery.isFetchedAfterMount) {
    return <JobFormFallback mode="repost" query={applicantsQuery} />;
  }

  // A blocked, suspended or deleted worker can be neither messaged nor invited.
  const hiredWorkers = applicantsQuery.data
    .filter(
      ({ status, allowedActions }) => status === 'hired' && allowedActions.includes('message'),
    )
    .map(({ worker }) => worker);

  return (
    <JobForm
      mode="repost"
      category={jobQuery.data.category}
      initialValues={getRepostValues(t, me, jobQuery.data)}
      invitees={hiredWorkers}
      mutation={publishJob}
      onSaved={finishPublishing}
    />
  );
}
