import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvitationCandidate } from '../../lib/api/models';
import { playSuccessHaptic } from '../../lib/haptics';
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

  return (
    <WorkerCard
      worker={candidate}
      action={
        <InviteButton
          // The key stops a recycled list cell from inheriting another worker's pending request.
          key={candidate.id}
          jobId={jobId}
          workerId={candidate.id}
          isInvited={candidate.isInvited}
          hasApplied={candidate.hasApplied}
          aria-label={t('invitations.inviteWorker', { name: candidate.displayName })}
          onInvited={playSuccessHaptic}
        />
      }
    />
  );
});
