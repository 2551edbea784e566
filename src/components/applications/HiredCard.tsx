import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { WorkerApplication } from '../../lib/api/models';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { useJobText } from '../../lib/hooks/useJobText';
import { useToday } from '../../lib/hooks/useToday';
import { formatAddress } from '../../lib/utils/jobLocation';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconText } from '../ui/IconText';
import { ScalePressable } from '../ui/ScalePressable';
import { Tag } from '../ui/Tag';
import { HiredCardActions } from './HiredCardActions';

const GRADIENT_DIRECTION = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

interface HiredCardProps {
  application: WorkerApplication;
}

export const HiredCard = memo(function HiredCard({ application }: HiredCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gradients } = useTheme();
  const jobText = useJobText();
  const isNarrow = useIsNarrowLayout();
  const { job, isConfirmed } = application;
  const today = useToday(job.timeZone);

  return (
    <LinearGradient colors={gradients.hired} {...GRADIENT_DIRECTION} style={styles.card}>
      <ScalePressable
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        style={styles.overview}
      >
        <View style={styles.header}>
          <Tag label={jobText.formatRelativeSchedule(job, today)} tone="accent" />
          <View style={styles.pay}>
            <AppText variant="title" color="onBrand">
              {jobText.formatPayAmount(job)}
            </AppText>
            <AppText variant="label" color="onBrand">
              {jobText.getPaySuffix(job)}
            </AppText>
          </View>
        </View>
        <AppText variant={isNarrow ? 'heading' : 'title'} color="onBrand" numberOfLines={2}>
          {jobText.getTitle(job)}
        </AppText>
        <DetailLine icon="location" text={formatAddress(job)} />
        {job.arrivalNotes ? <DetailLine icon="information-circle" text={job.arrivalNotes} /> : null}
        {isConfirmed && (
          <DetailLine icon="checkmark-circle" text={t('applications.hired.confirmed')} />
        )}
      </ScalePressable>
      {/* The key keeps a recycled row from inheriting another application's pending request. */}
      <HiredCardActions key={application.id} application={application} />
    </LinearGradient>
  );
});

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return <IconText icon={icon} text={text} color="onBrand" numberOfLines={3} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  overview: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  pay: { flexDirection: 'row', alignItems: 'baseline' },
});
