import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DecidedApplicantCard } from '../../components/applicants/DecidedApplicantCard';
import { DecisionDialog } from '../../components/applicants/DecisionDialog';
import { HiredSectionHeader } from '../../components/applicants/HiredSectionHeader';
import { WaitingApplicantCard } from '../../components/applicants/WaitingApplicantCard';
import { HiringSummary } from '../../components/myJobs/HiringSummary';
import { QueryList } from '../../components/query/QueryList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StackHeader } from '../../components/ui/StackHeader';
import {
  useApplicants,
  useNewApplicantIds,
  type ApplicantDecision,
} from '../../lib/hooks/useApplicants';
import { useHasJobStarted } from '../../lib/hooks/useHasJobStarted';
import { useJob } from '../../lib/hooks/useJobs';
import { useMarkJobSeen } from '../../lib/hooks/useMarkJobSeen';
import { buildApplicantRows, type ApplicantRow } from '../../lib/utils/applicantRows';
import type { RootScreenProps } from '../../navigation/types';

export function ApplicantsScreen({
  route,
  navigation,
}: RootScreenProps<'Applicants'>): ReactElement {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const { data: job } = useJob(jobId);
  const hasJobStarted = useHasJobStarted(job);
  const applicantsQuery = useApplicants(jobId);
  const applicants = applicantsQuery.data ?? [];
  const [decision, setDecision] = useState<ApplicantDecision | null>(null);
  const newApplicantIds = useNewApplicantIds(jobId, applicants);
  useMarkJobSeen(jobId);

  const canInvite = job?.allowedActions.includes('invite') ?? false;
  const inviteButtonProps = {
    icon: 'person-add-outline',
    label: t('myJobs.actions.invite'),
    onPress: () => navigation.navigate('InviteWorkers', { jobId }),
  } as const;

  function renderRow({ item: row }: { item: ApplicantRow }): ReactElement {
    switch (row.type) {
      case 'header':
        return row.section === 'hired' ? (
          <HiredSectionHeader jobId={jobId} hires={row.applicants} hasJobStarted={hasJobStarted} />
        ) : (
          <SectionHeader
            title={t(`applicants.sections.${row.section}`)}
            detail={row.applicants.length}
          />
        );
      case 'waiting':
        return (
          <WaitingApplicantCard
            applicant={row.applicant}
            isNew={newApplicantIds.includes(row.applicant.id)}
            onDecide={setDecision}
          />
        );
      case 'decided':
        return (
          <DecidedApplicantCard
            applicant={row.applicant}
            hasJobStarted={hasJobStarted}
            onDecide={setDecision}
          />
        );
    }
  }

  return (
    <Screen>
      <StackHeader
        title={t('applicants.title')}
        right={canInvite && <IconButton {...inviteButtonProps} />}
      />
      <QueryList
        query={applicantsQuery}
        items={buildApplicantRows(applicants)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={job && <HiringSummary job={job} />}
        empty={
          canInvite ? (
            <EmptyState
              icon="people-outline"
              title={t('applicants.empty.title')}
              message={t('applicants.empty.message')}
            >
              <Button {...inviteButtonProps} />
            </EmptyState>
          ) : (
            <EmptyState icon="people-outline" title={t('applicants.empty.closedTitle')} />
          )
        }
      />
      {decision && <DecisionDialog decision={decision} onClose={() => setDecision(null)} />}
    </Screen>
  );
}
