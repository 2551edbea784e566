import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CandidateCard } from '../../components/invitations/CandidateCard';
import { HiringSummary } from '../../components/myJobs/HiringSummary';
import { QueryList } from '../../components/query/QueryList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StackHeader } from '../../components/ui/StackHeader';
import { spacing } from '../../constants/theme';
import type { InvitationCandidate } from '../../lib/api/models';
import { useJob } from '../../lib/hooks/useJobs';
import { useInvitationCandidates } from '../../lib/hooks/useSentInvitations';
import type { RootScreenProps } from '../../navigation/types';

export function InviteWorkersScreen({
  route,
  navigation,
}: RootScreenProps<'InviteWorkers'>): ReactElement {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const { data: job } = useJob(jobId);
  const candidatesQuery = useInvitationCandidates(jobId);
  const candidates = candidatesQuery.data ?? [];

  function renderCandidate({ item, index }: ListRenderItemInfo<InvitationCandidate>): ReactElement {
    // The server lists earlier hires before the directory.
    const isFirstInSection = candidates[index - 1]?.wasHiredBefore !== item.wasHiredBefore;
    return (
      <View style={styles.row}>
        {isFirstInSection && (
          <SectionHeader
            title={item.wasHiredBefore ? t('invitations.hiredBefore') : t('invitations.nearby')}
          />
        )}
        <CandidateCard jobId={jobId} candidate={item} />
      </View>
    );
  }

  return (
    <Screen>
      <StackHeader title={t('invitations.title')} />
      <QueryList
        query={candidatesQuery}
        items={candidates}
        keyExtractor={(candidate) => candidate.id}
        renderItem={renderCandidate}
        ListHeaderComponent={job && <HiringSummary job={job} />}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('invitations.empty.title')}
            message={t('invitations.empty.message')}
          >
            <Button label={t('common.done')} onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
});
