import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisplayName } from '../../lib/hooks/useDisplayName';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { WorkerHeading } from '../workers/WorkerHeading';
import { ApplicantMenu } from './ApplicantMenu';
import { ApplicantStatusTag } from './ApplicantStatusTag';
import type { ApplicantCardProps } from './WaitingApplicantCard';

/** An applicant who is hired, or who can no longer be hired. */
export const DecidedApplicantCard = memo(function DecidedApplicantCard({
  applicant,
  onDecide,
}: ApplicantCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getDisplayName = useDisplayName();
  const { worker, allowedActions, conversationId } = applicant;

  return (
    <Card>
      <WorkerHeading
        worker={worker}
        subtitle={<ApplicantStatusTag applicant={applicant} />}
        actions={
          <>
            {allowedActions.includes('message') && (
              <IconButton
                icon="chatbubble"
                variant="tinted"
                label={t('applicants.message', { name: getDisplayName(worker) })}
                onPress={() => navigation.navigate('Chat', { conversationId })}
              />
            )}
            <ApplicantMenu key={applicant.id} applicant={applicant} onDecide={onDecide} />
          </>
        }
      />
    </Card>
  );
});
