import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import { useJobText } from '../../lib/hooks/useJobText';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { HiringProgress } from './HiringProgress';
import { JobTerms } from './JobTerms';

/** The header of a list of a job's applicants or invitation candidates. */
export function HiringSummary({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTitle } = useJobText();
  // A job whose date has passed also counts as filled, with fewer hires.
  const isFullyHired = job.status === 'filled' && job.hiredCount === job.workersNeeded;

  return (
    <View style={styles.summary}>
      <Card onPress={() => navigation.navigate('JobDetail', { jobId: job.id }, { pop: true })}>
        <View style={styles.heading}>
          <View style={styles.titleRow}>
            <AppText variant="heading" numberOfLines={2} style={styles.title}>
              {getTitle(job)}
            </AppText>
            <Icon name="chevron-forward" color="textMuted" />
          </View>
          <JobTerms job={job} />
        </View>
        <HiringProgress job={job} />
      </Card>
      {isFullyHired && <Banner tone="success" message={t('applicants.filledNotice')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginBottom: spacing.md },
  heading: { gap: spacing.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
