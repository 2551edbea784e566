import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Applicant } from '../../lib/api/models';
import { AppText } from '../ui/AppText';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';
import { TextLink } from '../ui/TextLink';
import { CrewMessageForm } from './CrewMessageForm';

interface HiredSectionHeaderProps {
  jobId: string;
  hires: Applicant[];
  hasJobStarted: boolean;
}

export function HiredSectionHeader({
  jobId,
  hires,
  hasJobStarted,
}: HiredSectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const activeHires = hires.filter(({ displayStatus }) => displayStatus === 'hired');
  const conversationIds = activeHires
    .filter(({ allowedActions }) => allowedActions.includes('message'))
    .map(({ conversationId }) => conversationId);

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  return (
    <View style={styles.header}>
      <SectionHeader
        title={t('applicants.sections.hired')}
        detail={hires.length}
        action={
          conversationIds.length > 1 && (
            <TextLink
              label={t('applicants.crewMessage.title')}
              icon="chatbubbles-outline"
              onPress={() => setIsSheetVisible(true)}
            />
          )
        }
      />
      {!hasJobStarted && activeHires.some(({ isConfirmed }) => !isConfirmed) && (
        <AppText variant="small" color="textMuted">
          {t('applicants.confirmationHint', { count: activeHires.length })}
        </AppText>
      )}
      <Sheet
        isVisible={isSheetVisible}
        title={t('applicants.crewMessage.title')}
        onClose={closeSheet}
      >
        <CrewMessageForm jobId={jobId} conversationIds={conversationIds} onQueued={closeSheet} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xxs },
});
