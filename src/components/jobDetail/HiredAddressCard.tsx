import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { Job } from '../../lib/api/models';
import { useJobText } from '../../lib/hooks/useJobText';
import { useOpenDirections } from '../../lib/hooks/useOpenDirections';
import { useOpenUrl } from '../../lib/hooks/useOpenUrl';
import { useToday } from '../../lib/hooks/useToday';
import { formatAddress } from '../../lib/utils/jobLocation';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Tag } from '../ui/Tag';

/** What a hired worker needs to get to the job. All of it works offline. */
export function HiredAddressCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { gradients } = useTheme();
  const openDirections = useOpenDirections();
  const openUrl = useOpenUrl();
  const { formatRelativeSchedule } = useJobText();
  const today = useToday(job.timeZone);
  const { arrivalNotes, employerPhone } = job;

  return (
    <LinearGradient colors={gradients.hired} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <Tag tone="accent" icon="checkmark-circle" label={t('jobDetail.hired')} />
      <View style={styles.section}>
        <AppText variant="heading" color="onBrand" selectable>
          {formatAddress(job)}
        </AppText>
        <AppText color="onBrand">{formatRelativeSchedule(job, today)}</AppText>
      </View>
      {arrivalNotes !== undefined && (
        <View style={styles.section}>
          <AppText variant="captionStrong" color="onBrand">
            {t('jobDetail.arrivalNotes')}
          </AppText>
          <AppText color="onBrand" selectable>
            {arrivalNotes}
          </AppText>
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          label={t('jobDetail.directions')}
          icon="navigate"
          variant="onBrand"
          isCompact
          onPress={() => openDirections(job)}
          style={styles.button}
        />
        {employerPhone !== undefined && (
          <Button
            label={t('jobDetail.call')}
            icon="call"
            variant="onBrandMuted"
            isCompact
            onPress={() => openUrl(`tel:${employerPhone}`)}
            style={styles.button}
          />
        )}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  section: { gap: spacing.xxs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
