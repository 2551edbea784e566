import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { ScrollScreen } from './ScrollScreen';
import { StackHeader } from './StackHeader';

interface NotFoundScreenProps {
  icon: IconName;
  title: string;
  message?: string;
}

/** Replaces a screen whose subject does not exist, where Retry cannot help. */
export function NotFoundScreen(props: NotFoundScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollScreen background="surface" header={<StackHeader />}>
      <EmptyState {...props}>
        <Button label={t('common.goBack')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScrollScreen>
  );
}
