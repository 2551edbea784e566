import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import type { WorkerStatus } from '../../lib/utils/workerStatus';
import type { IconName } from '../ui/Icon';
import { Tag } from '../ui/Tag';

const HIGHLIGHTED_STATUSES: Partial<Record<WorkerStatus, { tone: Tone; icon: IconName }>> = {
  invited: { tone: 'warning', icon: 'mail' },
  applied: { tone: 'primary', icon: 'checkmark' },
  hired: { tone: 'success', icon: 'checkmark-circle' },
};

export function WorkerStatusTag({ status }: { status: WorkerStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tag label={t(`jobs.status.${status}`)} tone="neutral" {...HIGHLIGHTED_STATUSES[status]} />
  );
}
