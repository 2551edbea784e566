import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Applicant } from '../../lib/api/models';
import { Tag } from '../ui/Tag';

interface ApplicantStatusTagProps {
  applicant: Applicant;
  hasJobStarted: boolean;
}

export function ApplicantStatusTag({
  applicant,
  hasJobStarted,
}: ApplicantStatusTagProps): ReactElement {
  const { t } = useTranslation();
  const { displayStatus, isConfirmed } = applicant;

  switch (displayStatus) {
    case 'hired':
      if (hasJobStarted) return <Tag tone="success" label={t('applicants.statuses.hired')} />;
      return isConfirmed ? (
        <Tag tone="success" icon="checkmark-circle" label={t('applicants.statuses.confirmed')} />
      ) : (
        <Tag tone="neutral" label={t('applicants.statuses.unconfirmed')} />
      );
    case 'done':
      return <Tag tone="success" icon="checkmark-done" label={t('applicants.statuses.done')} />;
    case 'declined':
    case 'withdrawn':
    case 'cancelled':
    case 'ended_early':
      return <Tag tone="neutral" label={t(`applicants.statuses.${displayStatus}`)} />;
    case 'applied':
    case 'position_filled':
    case 'expired':
      return <Tag tone="neutral" label={t('applicants.statuses.applied')} />;
  }
}
