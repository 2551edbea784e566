import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobDetails } from '../../components/jobDetail/JobDetails';
import { JobDetailSkeleton } from '../../components/jobDetail/JobDetailSkeleton';
import { WorkerJobActions } from '../../components/jobDetail/WorkerJobActions';
import { EmployerJobActions } from '../../components/jobs/EmployerJobActions';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { SafetyMenu } from '../../components/safety/SafetyMenu';
import { NotFoundScreen } from '../../components/ui/NotFoundScreen';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { hasErrorCode } from '../../lib/api/apiError';
import { useMe } from '../../lib/hooks/useAccount';
import { useJob } from '../../lib/hooks/useJobs';
import { useMarkJobSeen } from '../../lib/hooks/useMarkJobSeen';
import type { RootScreenProps } from '../../navigation/types';

export function JobDetailScreen({ navigation, route }: RootScreenProps<'JobDetail'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const jobQuery = useJob(route.params.jobId);
  useMarkJobSeen(route.params.jobId);
  const job = jobQuery.data;
  const isOwnJob = job?.employerId === me.id;

  if (hasErrorCode(jobQuery.error, 'not_found')) {
    return <NotFoundScreen icon="briefcase-outline" title={t('jobDetail.unavailable')} />;
  }

  return (
    <Screen background="surface">
      <StackHeader
        right={
          job &&
          !isOwnJob && (
            <SafetyMenu
              user={job.employer}
              reportTarget={{ targetType: 'job', targetId: job.id }}
              onBlocked={() => navigation.goBack()}
            />
          )
        }
      />
      <QueryScrollView query={jobQuery} skeleton={<JobDetailSkeleton />}>
        {(loadedJob) => <JobDetails job={loadedJob} isOwnJob={isOwnJob} />}
      </QueryScrollView>
      {job && (isOwnJob ? <EmployerJobActions job={job} /> : <WorkerJobActions job={job} />)}
    </Screen>
  );
}
