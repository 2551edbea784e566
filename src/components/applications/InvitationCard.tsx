import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ReceivedInvitation } from '../../lib/api/models';
import { useApplyToJob } from '../../lib/hooks/useApplications';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { useDismissInvitation } from '../../lib/hooks/useReceivedInvitations';
import { showErrorToast, showSuccessToast } from '../../lib/toast';
import { JobCard } from '../jobs/JobCard';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { EqualColumns } from '../ui/EqualColumns';

interface InvitationCardProps {
  invitation: ReceivedInvitation;
}

export const InvitationCard = memo(function InvitationCard({
  invitation,
}: InvitationCardProps): ReactElement {
  // The key keeps a recycled row from inheriting another invitation's pending request.
  const actions = <InvitationActions key={invitation.id} invitation={invitation} />;
  return <JobCard job={invitation.job} isDateShown actions={actions} />;
});

function InvitationActions({ invitation }: InvitationCardProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const application = useApplyToJob();
  const dismissal = useDismissInvitation();
  const { displayName: name, photoUrl } = invitation.job.employer;

  // A toast, because a refusal such as a filled job also removes this card.
  function showError(error: Error): void {
    showErrorToast(getErrorMessage(error));
  }

  function applyToJob(): void {
    application.mutate(invitation.jobId, {
      onSuccess: () => showSuccessToast(t('applications.invitation.appliedToast', { name })),
      onError: showError,
    });
  }

  return (
    <>
      <View style={styles.row}>
        <Avatar name={name} photoUrl={photoUrl} size={28} />
        <AppText variant="label" style={styles.fill}>
          {t('applications.invitation.invitedBy', { name })}
        </AppText>
      </View>
      <EqualColumns minColumnWidth={120}>
        <Button
          isCompact
          variant="outline"
          label={t('applications.invitation.dismiss')}
          isLoading={dismissal.isPending}
          isDisabled={isOffline || application.isPending || application.isSuccess}
          onPress={() => dismissal.mutate(invitation.id, { onError: showError })}
        />
        <Button
          isCompact
          label={t(`applications.invitation.${application.isSuccess ? 'applied' : 'apply'}`)}
          isLoading={application.isPending}
          isDisabled={isOffline || dismissal.isPending || application.isSuccess}
          onPress={applyToJob}
        />
      </EqualColumns>
      {isOffline && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('common.offlineAction')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
