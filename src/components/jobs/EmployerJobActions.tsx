import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job, JobAction } from '../../lib/api/models';
import { useEmployerOverview } from '../../lib/hooks/useEmployerJobs';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { CancelJobDialog } from '../myJobs/CancelJobDialog';
import { MarkDoneDialog } from '../myJobs/MarkDoneDialog';
import { ShortcutRow, type Shortcut } from '../myJobs/ShortcutRow';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';

type EmployerAction = Exclude<JobAction, 'apply'>;

/** The first allowed action becomes the main button, and the others become shortcuts above it. */
function getActionOrder({ status }: Job, isAwaitingDone: boolean): EmployerAction[] {
  if (status === 'done' || status === 'cancelled') return ['rate', 'repost', 'view_applicants'];
  // Mark done is allowed all day and is irreversible, so it leads only after the job's hours.
  return isAwaitingDone
    ? ['mark_done', 'view_applicants', 'invite', 'edit', 'rate', 'cancel']
    : ['view_applicants', 'mark_done', 'invite', 'edit', 'rate', 'cancel'];
}

/** The action bar of Job detail for the job's employer. */
export function EmployerJobActions({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [openDialog, setOpenDialog] = useState<'cancel' | 'mark_done' | null>(null);
  const { data: overview } = useEmployerOverview();
  const jobId = job.id;
  const isAwaitingDone = overview?.jobsAwaitingDone.some(({ id }) => id === jobId) ?? false;

  const controls: Record<EmployerAction, Omit<Shortcut, 'label'>> = {
    rate: { icon: 'star-outline', onPress: () => navigation.navigate('Rate', { jobId }) },
    view_applicants: {
      icon: 'people-outline',
      onPress: () => navigation.navigate('Applicants', { jobId }),
    },
    invite: {
      icon: 'person-add-outline',
      onPress: () => navigation.navigate('InviteWorkers', { jobId }),
    },
    edit: {
      icon: 'create-outline',
      onPress: () => navigation.navigate('JobForm', { mode: 'edit', jobId }),
    },
    repost: {
      icon: 'repeat',
      onPress: () => navigation.navigate('JobForm', { mode: 'repost', jobId }),
    },
    mark_done: {
      icon: 'checkmark-done',
      isDisabled: isOffline,
      onPress: () => setOpenDialog('mark_done'),
    },
    cancel: {
      icon: 'close-circle-outline',
      isDestructive: true,
      isDisabled: isOffline,
      onPress: () => setOpenDialog('cancel'),
    },
  };

  const [mainControl, ...shortcuts] = getActionOrder(job, isAwaitingDone)
    .filter((action) => job.allowedActions.includes(action))
    .map((action) => ({
      ...controls[action],
      label: t(`myJobs.actions.${action}`, { applicantCount: job.applicantCount ?? 0 }),
    }));

  return (
    <ActionBar
      note={
        isOffline && job.allowedActions.includes('cancel') ? t('myJobs.offlineNote') : undefined
      }
    >
      <ShortcutRow shortcuts={shortcuts} />
      {mainControl && <Button {...mainControl} />}
      {openDialog === 'cancel' && <CancelJobDialog job={job} onClose={() => setOpenDialog(null)} />}
      {openDialog === 'mark_done' && (
        <MarkDoneDialog job={job} onClose={() => setOpenDialog(null)} />
      )}
    </ActionBar>
  );
}
