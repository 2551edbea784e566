import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
  isOffline?: boolean;
}

export function ErrorState({
  message,
  onRetry,
  isRetrying,
  isOffline = false,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={t('common.loadFailed')}
      message={message}
    >
      <Button icon="refresh" label={t('common.retry')} isLoading={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
