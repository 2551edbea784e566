import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PendingRating } from '../../lib/api/models';
import { useAnnouncement } from '../../lib/hooks/useAnnouncement';
import { useDisplayName } from '../../lib/hooks/useDisplayName';
import { useJobText } from '../../lib/hooks/useJobText';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';

export function RateeHeader({ pendingRating }: { pendingRating: PendingRating }): ReactElement {
  const { t } = useTranslation();
  const getDisplayName = useDisplayName();
  const { formatDatedTitle } = useJobText();
  const { job, ratee, raterRole } = pendingRating;
  const name = getDisplayName(ratee);
  const question = t(`ratings.question.${raterRole}`, { name });
  // The next ratee appears without a screen change, which a screen reader would not report.
  useAnnouncement(question);

  return (
    <View style={styles.header}>
      <Avatar name={name} photoUrl={ratee.photoUrl} size={80} />
      <AppText role="heading" variant="title" align="center" style={styles.question}>
        {question}
      </AppText>
      <AppText variant="small" color="textMuted" align="center" numberOfLines={2}>
        {formatDatedTitle(job)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.sm },
  question: { marginTop: spacing.sm },
});
