import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplicationDisplayStatus, Role } from '../../lib/api/models';
import { WorkerStatusTag } from '../jobs/WorkerStatusTag';
import { Tag } from '../ui/Tag';

interface JobStripTagProps {
  status: ApplicationDisplayStatus;
  viewerRole: Role;
}

/** The application's status, worded for the viewer and short enough to share the title's line. */
export function JobStripTag({ status, viewerRole }: JobStripTagProps): ReactElement {
  const { t } = useTranslation();

  switch (status) {
    case 'applied':
      return <Tag label={t('messages.application.applied')} tone="primary" />;
    case 'hired':
      return <Tag label={t(`messages.application.hired.${viewerRole}`)} tone="success" />;
    case 'declined':
      return <Tag label={t(`messages.application.declined.${viewerRole}`)} tone="neutral" />;
    default:
      return <WorkerStatusTag status={status} />;
  }
}
