import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { UserProfile } from '../../lib/api/models';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

interface ProfileStatsProps {
  profile: UserProfile;
}

export function ProfileStats({ profile }: ProfileStatsProps): ReactElement {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount, jobsCompleted, yearsExperience } = profile;

  return (
    <Card style={styles.card}>
      {ratingCount > 0 ? (
        <Stat
          hasStar
          value={ratingAvg.toFixed(1)}
          label={t('profile.stats.ratings', { count: ratingCount })}
        />
      ) : (
        <Stat value={t('profile.new')} label={t('profile.stats.noRatings')} />
      )}
      <Stat value={jobsCompleted} label={t('profile.stats.jobsDone', { count: jobsCompleted })} />
      {yearsExperience !== null && (
        <Stat
          value={yearsExperience}
          label={t('profile.stats.years', { count: yearsExperience })}
        />
      )}
    </Card>
  );
}

interface StatProps {
  value: string | number;
  label: string;
  hasStar?: boolean;
}

function Stat({ value, label, hasStar = false }: StatProps): ReactElement {
  return (
    <View accessible aria-label={`${value}, ${label}`} style={styles.stat}>
      <View style={styles.value}>
        {hasStar && <Icon name="star" color="accent" />}
        <AppText variant="title">{value}</AppText>
      </View>
      <AppText variant="caption" color="textMuted" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  stat: { flex: 1, alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
