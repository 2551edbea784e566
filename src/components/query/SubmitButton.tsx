import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../lib/api/apiError';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { OfflineBanner } from './OfflineBanner';

interface SubmitButtonProps {
  label: string;
  mutation: Pick<UseMutationResult, 'isPending' | 'error'>;
  onPress: () => void;
}

/** A form's main button, under the reason why it failed or is disabled. Fields show their own errors. */
export function SubmitButton({ label, mutation, onPress }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const hasFailed = mutation.error !== null;
  const errorMessage = hasErrorCode(mutation.error, 'validation_failed')
    ? t('errors.codes.validation_failed')
    : getErrorMessage(mutation.error);

  return (
    <>
      {hasFailed ? (
        <Banner tone="danger" message={errorMessage} />
      ) : (
        <OfflineBanner message={t('common.offlineAction')} />
      )}
      {/* After a failure the button is the user's retry, even if that failure marked the app offline. */}
      <Button
        label={label}
        isLoading={mutation.isPending}
        isDisabled={isOffline && !hasFailed}
        onPress={onPress}
      />
    </>
  );
}
