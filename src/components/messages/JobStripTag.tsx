import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../lib/api/models';
import { WorkerStatusTag } from '../jobs/WorkerStatusTag';
import { Tag } from '../ui/Tag';

/** The application's status, worded for the viewer and short enough to share the title's line. */
export function JobStripTag({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { displayStatus, otherUser, workerId } = conversation;
  const viewerRole = otherUser.id === workerId ? 'employer' : 'worker';

  switch (displayStatus) {
    case 'applied':
      return <Tag label={t('messages.application.applied')} tone="primary" />;
    case 'hired':
      return <Tag label={t(`messages.application.hired.${viewerRole}`)} tone="success" />;
    case 'declined':
      return <Tag label={t(`messages.application.declined.${viewerRole}`)} tone="neutral" />;
    default:
      return <WorkerStatusTag status={displayStatus} />;
  }
}
