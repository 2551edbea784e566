import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScrollScreen } from '../ui/ScrollScreen';

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollScreen header={null}>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
      >
        <Button label={t('errors.crash.restart')} onPress={onRestart} />
      </EmptyState>
    </ScrollScreen>
  );
}
