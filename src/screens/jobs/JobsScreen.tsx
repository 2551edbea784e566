import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { JobCard } from '../../components/jobs/JobCard';
import { AreaSheet } from '../../components/jobSearch/AreaSheet';
import { DateHeader } from '../../components/jobSearch/DateHeader';
import { EmptyJobList } from '../../components/jobSearch/EmptyJobList';
import { FilterBar } from '../../components/jobSearch/FilterBar';
import { SearchAreaButton } from '../../components/jobSearch/SearchAreaButton';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { QueryList } from '../../components/query/QueryList';
import { RatePrompt } from '../../components/ratings/RatePrompt';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { TabHeader } from '../../components/ui/TabHeader';
import { spacing } from '../../constants/theme';
import { useJobSearch } from '../../context/JobSearchContext';
import { useJobList } from '../../lib/hooks/useJobs';
import { buildJobListRows, type JobListRow } from '../../lib/utils/jobListRows';

function renderRow({ item: row }: { item: JobListRow }): ReactElement {
  return row.kind === 'header' ? (
    <DateHeader date={row.date} today={row.today} />
  ) : (
    <JobCard job={row.job} />
  );
}

export function JobsScreen(): ReactElement {
  const { t } = useTranslation();
  const { area, filters } = useJobSearch();
  const jobsQuery = useJobList();
  const rows = buildJobListRows(jobsQuery.data ?? [], filters);
  const [isAreaSheetVisible, setIsAreaSheetVisible] = useState(false);

  return (
    <Screen>
      <TabHeader
        title={t('jobs.title')}
        subtitle={<SearchAreaButton onPress={() => setIsAreaSheetVisible(true)} />}
        right={<NotificationBell />}
      />
      <FilterBar />
      <QueryList
        // A new search starts at the top of its list.
        key={JSON.stringify({ area, filters })}
        query={jobsQuery}
        items={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        ListHeaderComponent={<RatePrompt style={styles.ratePrompt} />}
        empty={<EmptyJobList onChangeArea={() => setIsAreaSheetVisible(true)} />}
        skeleton={
          <>
            <Skeleton width={130} height={22} />
            <SkeletonList />
          </>
        }
      />
      <AreaSheet isVisible={isAreaSheetVisible} onClose={() => setIsAreaSheetVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  ratePrompt: { marginBottom: spacing.md },
});
