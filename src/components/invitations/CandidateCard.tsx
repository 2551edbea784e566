import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvitationCandidate } from '../../lib/api/models';
import { playSuccessHaptic } from '../../lib/haptics';
import { Tag } from '../ui/Tag';
import { WorkerCard } from '../workers/WorkerCard';
import { InviteButton } from './InviteButton';

interface CandidateCardProps {
  jobId: string;
  candidate: InvitationCandidate;
}

export const CandidateCard = memo(function CandidateCard({
  jobId,
  candidate,
}: CandidateCardProps): ReactElement {
  const { t } = useTranslation();

  function renderAction(): ReactElement {
    if (candidate.hasApplied) return <Tag label={t('applicants.statuses.applied')} />;
    if (candidate.isInvited)
      return <Tag tone="success" icon="checkmark-circle" label={t('invitations.invited')} />;
    return (
      <InviteButton
        // The key stops a recycled list cell from inheriting another worker's pending request.
        key={candidate.id}
        jobId={jobId}
        workerId={candidate.id}
        aria-label={t('invitations.inviteWorker', { name: candidate.displayName })}
        onInvited={playSuccessHaptic}
      />
    );
  }

  return <WorkerCard worker={candidate} action={renderAction()} />;
});
