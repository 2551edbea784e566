import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category, UserSummary } from '../../lib/api/models';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { showSuccessToast } from '../../lib/toast';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { OpenJobPicker } from './OpenJobPicker';

interface InviteToJobButtonProps {
  worker: Pick<UserSummary, 'id' | 'displayName'>;
  /** The size and label for a card in a list. */
  isCompact?: boolean;
}

/** Opens a sheet in which the employer chooses the open job to invite `worker` to. */
export function InviteToJobButton({
  worker,
  isCompact = false,
}: InviteToJobButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('invitations.inviteWorker', { name: worker.displayName });

  function handleInvited(): void {
    setIsSheetVisible(false);
    showSuccessToast(t('invitations.sent', { name: worker.displayName }));
  }

  function handlePostJob(category: Category): void {
    setIsSheetVisible(false);
    const invitee = { id: worker.id, displayName: worker.displayName };
    navigation.navigate('JobForm', { mode: 'create', category, invitee });
  }

  return (
    <>
      <Button
        label={isCompact ? t('invitations.invite') : t('invitations.inviteToJob')}
        aria-label={isCompact ? title : undefined}
        variant={isCompact ? 'tinted' : 'primary'}
        isCompact={isCompact}
        isDisabled={isOffline}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <OpenJobPicker workerId={worker.id} onInvited={handleInvited} onPostJob={handlePostJob} />
      </Sheet>
    </>
  );
}
