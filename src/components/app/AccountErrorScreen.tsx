import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { SignOutDialog } from '../profile/SignOutDialog';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { OverlayHost } from '../ui/OverlayHost';
import { ScrollScreen } from '../ui/ScrollScreen';

interface AccountErrorScreenProps {
  error: Error;
  onRetry: () => void;
}

export function AccountErrorScreen({ error, onRetry }: AccountErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <OverlayHost>
      <ScrollScreen header={null}>
        <EmptyState title={t('errors.accountLoadFailed')} message={getErrorMessage(error)}>
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
          <Button
            variant="text"
            label={t('settings.signOut.action')}
            onPress={() => setIsDialogVisible(true)}
          />
        </EmptyState>
      </ScrollScreen>
      <SignOutDialog
        isVisible={isDialogVisible}
        // The outbox loads after the account, so its size is unknown here.
        message={t('settings.signOut.anyUnsent')}
        onCancel={() => setIsDialogVisible(false)}
      />
    </OverlayHost>
  );
}
