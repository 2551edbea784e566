import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface SignOutDialogProps {
  isVisible: boolean;
  /** Names what signing out deletes. */
  message: string;
  onCancel: () => void;
}

export function SignOutDialog(props: SignOutDialogProps): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();

  return (
    <ConfirmDialog
      isDestructive
      title={t('settings.signOut.title')}
      confirmLabel={t('settings.signOut.action')}
      onConfirm={() => void signOut()}
      {...props}
    />
  );
}
