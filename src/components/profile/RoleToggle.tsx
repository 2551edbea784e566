import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useMe } from '../../lib/hooks/useAccount';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useSwitchRole } from '../../lib/hooks/useSwitchRole';
import { showErrorToast } from '../../lib/toast';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';

export function RoleToggle(): ReactElement {
  const { t } = useTranslation();
  const { activeRole } = useMe();
  const switchRole = useSwitchRole();
  const getErrorMessage = useErrorMessage();

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('settings.role.label')}
        options={[
          { value: 'worker', label: t('settings.role.worker'), icon: 'hammer' },
          { value: 'employer', label: t('settings.role.employer'), icon: 'home' },
        ]}
        value={activeRole}
        onChange={(role) =>
          switchRole.mutate(role, { onError: (error) => showErrorToast(getErrorMessage(error)) })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
});
