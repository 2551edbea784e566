import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../ui/SwitchRow';

interface DirectorySwitchRowProps {
  value: boolean;
  isDisabled?: boolean;
  onChange: (isListedInDirectory: boolean) => void;
}

export function DirectorySwitchRow(props: DirectorySwitchRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SwitchRow
      icon="people-outline"
      label={t('settings.privacy.directory')}
      description={t('settings.privacy.directoryDescription')}
      {...props}
    />
  );
}
