import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmployerJobCard } from '../../components/myJobs/EmployerJobCard';
import { MarkDonePrompt } from '../../components/myJobs/MarkDonePrompt';
import { MyJobsEmptyState } from '../../components/myJobs/MyJobsEmptyState';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { QueryList } from '../../components/query/QueryList';
import { RatePrompt } from '../../components/ratings/RatePrompt';
import { Screen } from '../../components/ui/Screen';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { TabHeader } from '../../components/ui/TabHeader';
import { spacing } from '../../constants/theme';
import type { JobStatus } from '../../lib/api/models';
import {
  useEmployerJobs,
  useEmployerOverview,
  useRefreshEmployerJobs,
} from '../../lib/hooks/useEmployerJobs';
import { flattenPages } from '../../lib/utils/pagination';
import type { TabScreenProps } from '../../navigation/types';

const STATUSES: JobStatus[] = ['open', 'filled', 'done', 'cancelled'];

export function MyJobsScreen({ route, navigation }: TabScreenProps<'MyJobs'>): ReactElement {
  const { t } = useTranslation();
  const status = route.params?.status ?? 'open';
  const jobsQuery = useEmployerJobs(status);
  const { data: overview } = useEmployerOverview();
  const refreshScreen = useRefreshEmployerJobs();
  const jobAwaitingDone = overview?.jobsAwaitingDone[0];
  const tabs = STATUSES.map((value) => {
    const applicantCount = overview?.applicantCounts[value];
    // A badge of 0 would read as "no jobs".
    const count = applicantCount === 0 ? undefined : applicantCount;
    return { value, label: t(`myJobs.statuses.${value}`), count };
  });

  return (
    <Screen>
      <TabHeader title={t('myJobs.title')} right={<NotificationBell />} />
      <SegmentedTabs
        options={tabs}
        value={status}
        onChange={(newStatus) => navigation.setParams({ status: newStatus })}
      />
      <QueryList
        key={status}
        query={{ ...jobsQuery, refetch: refreshScreen }}
        items={flattenPages(jobsQuery.data)}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => <EmployerJobCard job={item} />}
        ListHeaderComponent={
          jobAwaitingDone ? (
            <MarkDonePrompt key={jobAwaitingDone.id} job={jobAwaitingDone} style={styles.prompt} />
          ) : (
            <RatePrompt style={styles.prompt} />
          )
        }
        empty={<MyJobsEmptyState status={status} hasJobs={overview?.hasJobs ?? true} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: spacing.md },
});
