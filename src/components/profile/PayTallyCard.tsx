import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../ui/IconCircle';
import { RowContent } from '../ui/RowContent';
import { SettingsGroup } from '../ui/SettingsGroup';

interface PayTallyCardProps {
  paidCount: number;
  answerCount: number;
}

export function PayTallyCard({ paidCount, answerCount }: PayTallyCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SettingsGroup>
      <RowContent
        leading={
          <IconCircle
            icon="cash-outline"
            tone={paidCount === answerCount ? 'success' : 'warning'}
          />
        }
        label={t('profile.payTally.title', { paidCount, answerCount })}
        description={t('profile.payTally.description')}
      />
    </SettingsGroup>
  );
}
