import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import { useDisplayName } from '../../lib/hooks/useDisplayName';
import { getWorkerStatus, type WorkerStatus } from '../../lib/utils/workerStatus';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { ApplicationActions } from './ApplicationActions';
import { DetailRow } from './DetailRow';
import { HiredAddressCard } from './HiredAddressCard';

const STATUS_ICONS: Record<Exclude<WorkerStatus, 'hired'>, { icon: IconName; tone: Tone }> = {
  invited: { icon: 'mail', tone: 'warning' },
  applied: { icon: 'hourglass', tone: 'primary' },
  position_filled: { icon: 'people', tone: 'neutral' },
  declined: { icon: 'close', tone: 'neutral' },
  withdrawn: { icon: 'arrow-undo', tone: 'neutral' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
  expired: { icon: 'time', tone: 'neutral' },
  ended_early: { icon: 'alert-circle', tone: 'warning' },
  done: { icon: 'checkmark-done', tone: 'success' },
};

export function WorkerStatusCard({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const name = useDisplayName()(job.employer);
  const status = getWorkerStatus(job);
  if (status === null) return null;
  if (status === 'hired') return <HiredAddressCard job={job} />;

  return (
    <Card variant="outlined" style={styles.card}>
      <DetailRow
        {...STATUS_ICONS[status]}
        title={t(`jobDetail.status.${status}.title`)}
        detail={t(`jobDetail.status.${status}.message`, { name })}
      />
      {job.application && (
        <ApplicationActions application={job.application} employer={job.employer} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
