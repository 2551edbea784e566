import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScrollScreen } from '../ui/ScrollScreen';
import { StackHeader } from '../ui/StackHeader';

export function UnavailableProfile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollScreen header={<StackHeader />}>
      <EmptyState
        icon="person-outline"
        title={t('profile.unavailable.title')}
        message={t('profile.unavailable.message')}
      >
        <Button label={t('profile.unavailable.action')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScrollScreen>
  );
}
