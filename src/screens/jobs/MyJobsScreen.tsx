import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmployerJobCard } from '../../components/myJobs/EmployerJobCard';
import { MyJobsEmptyState } from '../../components/myJobs/MyJobsEmptyState';
import { MyJobsPrompt } from '../../components/myJobs/MyJobsPrompt';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { QueryList } from '../../components/query/QueryList';
import { Screen } from '../../components/ui/Screen';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { TabHeader } from '../../components/ui/TabHeader';
import { JOB_STATUSES } from '../../lib/api/employerJobCache';
import type { JobStatus } from '../../lib/api/models';
import {
  useDefaultJobStatus,
  useEmployerJobs,
  useEmployerOverview,
  useRefreshEmployerJobs,
} from '../../lib/hooks/useEmployerJobs';
import type { TabScreenProps } from '../../navigation/types';

export function MyJobsScreen({ route, navigation }: TabScreenProps<'MyJobs'>): ReactElement {
  const { t } = useTranslation();
  const defaultStatus = useDefaultJobStatus();
  const status = route.params?.status ?? defaultStatus;
  const jobsQuery = useEmployerJobs(status);
  const { data: overview, refetch: refetchOverview } = useEmployerOverview();
  const refreshScreen = useRefreshEmployerJobs();
  const tabs = JOB_STATUSES.map((value) => {
    const applicantCount = overview?.applicantCounts[value];
    // A badge of 0 would read as "no jobs".
    const count = applicantCount === 0 ? undefined : applicantCount;
    return { value, label: t(`myJobs.statuses.${value}`), count };
  });

  function selectStatus(newStatus: JobStatus): void {
    navigation.setParams({ status: newStatus });
    // The selected list refetches itself, and the badges must agree with it.
    void refetchOverview();
  }

  return (
    <Screen>
      <TabHeader title={t('myJobs.title')} right={<NotificationBell />} />
      <SegmentedTabs options={tabs} value={status} onChange={selectStatus} />
      <QueryList
        key={status}
        query={{ ...jobsQuery, refetch: refreshScreen }}
        items={jobsQuery.data ?? []}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => <EmployerJobCard job={item} />}
        ListHeaderComponent={
          <MyJobsPrompt status={status} jobAwaitingDone={overview?.jobsAwaitingDone[0]} />
        }
        empty={
          <MyJobsEmptyState
            status={status}
            hasJobs={overview?.hasJobs ?? true}
            hasOnlyFilledJobs={defaultStatus === 'filled'}
            onShowFilled={() => selectStatus('filled')}
          />
        }
      />
    </Screen>
  );
}
