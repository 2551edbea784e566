import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ApplicationSectionHeader } from '../../components/applications/ApplicationSectionHeader';
import { HiredCard } from '../../components/applications/HiredCard';
import { InvitationCard } from '../../components/applications/InvitationCard';
import { JobCard } from '../../components/jobs/JobCard';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { QueryList } from '../../components/query/QueryList';
import { RatePrompt } from '../../components/ratings/RatePrompt';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import { spacing } from '../../constants/theme';
import { useApplicationRows } from '../../lib/hooks/useApplicationRows';
import type { ApplicationRow } from '../../lib/utils/applicationRows';
import type { TabScreenProps } from '../../navigation/types';

function renderRow({ item: row }: ListRenderItemInfo<ApplicationRow>): ReactElement {
  switch (row.type) {
    case 'header':
      return <ApplicationSectionHeader section={row.id} count={row.count} />;
    case 'hire':
      return (
        <>
          <HiredCard application={row.application} />
          {row.isLastHire && <RatePrompt style={styles.promptAfterHires} />}
        </>
      );
    case 'invitation':
      return <InvitationCard invitation={row.invitation} />;
    case 'application':
      return <JobCard job={row.application.job} isDateShown />;
  }
}

export function MyApplicationsScreen({
  navigation,
}: TabScreenProps<'MyApplications'>): ReactElement {
  const { t } = useTranslation();
  const rowsQuery = useApplicationRows();
  // An upcoming job is more urgent than a rating, so the prompt is first only without one.
  const hasHires = rowsQuery.data?.some((row) => row.type === 'hire');

  return (
    <Screen>
      <TabHeader title={t('applications.title')} right={<NotificationBell />} />
      <QueryList
        query={rowsQuery}
        items={rowsQuery.data ?? []}
        renderItem={renderRow}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        ListHeaderComponent={hasHires ? null : <RatePrompt style={styles.promptAtTop} />}
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t('applications.empty.title')}
            message={t('applications.empty.message')}
          >
            <Button
              label={t('applications.empty.action')}
              onPress={() => navigation.navigate('Jobs')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  promptAtTop: { marginBottom: spacing.md },
  promptAfterHires: { marginTop: spacing.md },
});
