import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import type { Application } from '../../lib/api/models';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { NoteSheet } from './NoteSheet';

export function ApplicationNote({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      {application.note !== null && (
        <Card variant="muted" style={styles.note}>
          <AppText variant="small">{application.note}</AppText>
        </Card>
      )}
      <Button
        label={application.note === null ? t('jobDetail.note.add') : t('jobDetail.note.edit')}
        icon="create-outline"
        variant="outline"
        isCompact
        isDisabled={isOffline}
        onPress={() => setIsSheetVisible(true)}
      />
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
});
