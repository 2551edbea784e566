import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobDetails } from '../../components/jobDetail/JobDetails';
import { JobDetailSkeleton } from '../../components/jobDetail/JobDetailSkeleton';
import { WorkerJobActions } from '../../components/jobDetail/WorkerJobActions';
import { EmployerJobActions } from '../../components/jobs/EmployerJobActions';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { SafetyMenu } from '../../components/safety/SafetyMenu';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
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
    return (
      <ScrollScreen background="surface" header={<StackHeader />}>
        <EmptyState icon="briefcase-outline" title={t('jobDetail.unavailable')}>
          <Button label={t('jobDetail.goBack')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollScreen>
    );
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
