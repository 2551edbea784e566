import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScrollContent';

interface MapFailureProps {
  message: string;
  action: { label: string; onPress: () => void };
  onRetry?: () => void;
}

export function MapFailure({ message, action, onRetry }: MapFailureProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollContent>
      <EmptyState icon="map-outline" title={t('map.failure.title')} message={message}>
        <Button label={action.label} onPress={action.onPress} />
        {onRetry && <Button label={t('common.retry')} variant="tinted" onPress={onRetry} />}
      </EmptyState>
    </ScrollContent>
  );
}
