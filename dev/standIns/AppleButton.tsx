import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import type { AppleButtonProps } from '../../src/lib/services/socialSignIn';

/** Looks like Apple's native button, which a browser does not have. */
export function AppleButton({ onPress }: AppleButtonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Button variant="inverse" icon="logo-apple" label={t('auth.signIn.apple')} onPress={onPress} />
  );
}
