import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import { useJobText } from '../../lib/hooks/useJobText';
import { HiringProgress } from '../jobs/HiringProgress';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

export function ApplicantsSummary({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const { getTitle, formatSummary } = useJobText();

  return (
    <Card
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id }, { pop: true })}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {getTitle(job)}
          </AppText>
          <AppText variant="small" color="textMuted">
            {formatSummary(job)}
          </AppText>
        </View>
        <Icon name="chevron-forward" color="textMuted" />
      </View>
      <HiringProgress job={job} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
