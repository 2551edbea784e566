import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { WorkerApplication } from '../../lib/api/models';
import { useConfirmAttendance } from '../../lib/hooks/useApplications';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { useOpenDirections } from '../../lib/hooks/useOpenDirections';
import { ErrorBanner } from '../query/ErrorBanner';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

// Without a flex basis, Yoga measures a row with a growing child as full width, so it always wraps.
const SECONDARY_ACTIONS_WIDTH = 196;

export function HiredCardActions({
  application,
}: {
  application: WorkerApplication;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { fontScale } = useWindowDimensions();
  const openDirections = useOpenDirections();
  const confirmation = useConfirmAttendance();

  const { id, job, conversationId, allowedActions } = application;
  const canConfirm = allowedActions.includes('confirm');

  return (
    <>
      <ErrorBanner error={confirmation.error} />
      <View style={styles.actions}>
        {canConfirm && (
          <Button
            isCompact
            variant="onBrand"
            label={t('applications.hired.confirm')}
            isLoading={confirmation.isPending}
            isDisabled={isOffline}
            onPress={() => confirmation.mutate(id)}
            style={styles.button}
          />
        )}
        <View style={[styles.secondaryActions, { flexBasis: SECONDARY_ACTIONS_WIDTH * fontScale }]}>
          {job.address !== undefined && (
            <Button
              isCompact
              variant={canConfirm && !isOffline ? 'onBrandMuted' : 'onBrand'}
              icon="navigate"
              label={t('applications.hired.directions')}
              onPress={() => openDirections(job)}
              style={styles.button}
            />
          )}
          {allowedActions.includes('message') && (
            <IconButton
              icon="chatbubble"
              shape="square"
              variant="onBrandMuted"
              label={t('applications.hired.messageEmployer', { name: job.employer.displayName })}
              onPress={() => navigation.navigate('Chat', { conversationId })}
            />
          )}
        </View>
      </View>
      {canConfirm && isOffline && (
        <AppText variant="caption" color="onBrand">
          {t('applications.hired.confirmOffline')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // One group, so that both buttons wrap to the next line together.
  secondaryActions: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
