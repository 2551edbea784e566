import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
      >
        <Button label={t('errors.crash.restart')} onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}
