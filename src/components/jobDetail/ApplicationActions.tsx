import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import type { Application, UserSummary } from '../../lib/api/models';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { NoteSheet } from './NoteSheet';
import { WithdrawButton } from './WithdrawButton';

interface ApplicationActionsProps {
  application: Application;
  employer: UserSummary;
}

/** The note and the Withdraw button of an application that is waiting for an answer. */
export function ApplicationActions({
  application,
  employer,
}: ApplicationActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const canEditNote = application.allowedActions.includes('edit_note');
  const canWithdraw = application.allowedActions.includes('withdraw');
  if (!canEditNote && !canWithdraw) return null;

  return (
    <>
      {application.note !== null && (
        <Card variant="muted" style={styles.note}>
          <AppText variant="small">{application.note}</AppText>
        </Card>
      )}
      <View style={styles.buttons}>
        {canEditNote && (
          <Button
            label={application.note === null ? t('jobDetail.note.add') : t('jobDetail.note.edit')}
            icon="create-outline"
            variant="tinted"
            isCompact
            isDisabled={isOffline}
            onPress={() => setIsSheetVisible(true)}
            style={styles.button}
          />
        )}
        {canWithdraw && (
          <WithdrawButton application={application} employer={employer} style={styles.button} />
        )}
      </View>
      <NoteSheet
        application={application}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.md, borderRadius: radii.control },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
