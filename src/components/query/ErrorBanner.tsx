import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { Banner } from '../ui/Banner';

interface ErrorBannerProps {
  error: Error | null;
  /** Adds a Retry action. */
  onRetry?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** Describes a failed query or mutation. Renders nothing without an `error`. */
export function ErrorBanner({ error, onRetry, style }: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;

  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  return <Banner tone="danger" message={getErrorMessage(error)} action={action} style={style} />;
}
