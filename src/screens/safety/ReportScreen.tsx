import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportForm } from '../../components/safety/ReportForm';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { StackHeader } from '../../components/ui/StackHeader';
import { playSuccessHaptic } from '../../lib/haptics';
import { useAnnouncement } from '../../lib/hooks/useAnnouncement';
import type { RootScreenProps } from '../../navigation/types';

export function ReportScreen({ navigation, route }: RootScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const [isSent, setIsSent] = useState(false);
  useAnnouncement(isSent ? t('safety.report.sentTitle') : undefined);

  function handleSent(): void {
    playSuccessHaptic();
    setIsSent(true);
  }

  if (!isSent) return <ReportForm target={route.params} onSent={handleSent} />;

  return (
    <ScrollScreen header={<StackHeader backIcon="close" />}>
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t('safety.report.sentTitle')}
        message={t('safety.report.sentMessage')}
      >
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScrollScreen>
  );
}
