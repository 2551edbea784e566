import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { UserSummary } from '../../lib/api/models';
import { useDisplayName } from '../../lib/hooks/useDisplayName';
import { RatingSummary } from '../profile/RatingSummary';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { ScalePressable } from '../ui/ScalePressable';

interface WorkerHeadingProps {
  worker: UserSummary;
  /** The job to which the worker has applied, whose actions the profile then offers. */
  jobId?: string;
  /** Placed after the name. */
  nameBadge?: ReactNode;
  /** Replaces the rating and the job count. */
  subtitle?: ReactNode;
  /** Placed at the end of the row. */
  actions?: ReactNode;
}

/** A worker's photo, name, rating and job count. Pressing them opens the worker's profile. */
export function WorkerHeading({
  worker,
  jobId,
  nameBadge,
  subtitle,
  actions,
}: WorkerHeadingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getDisplayName = useDisplayName();
  const name = getDisplayName(worker);

  return (
    <View style={styles.row}>
      <ScalePressable
        disabled={worker.isDeleted}
        onPress={() => navigation.navigate('UserProfile', { userId: worker.id, jobId })}
        style={styles.identity}
      >
        <Avatar name={name} photoUrl={worker.photoUrl} />
        <View style={styles.text}>
          <View style={styles.nameRow}>
            <AppText variant="heading" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            {nameBadge}
          </View>
          {subtitle ?? (
            <RatingSummary
              ratingAvg={worker.ratingAvg}
              ratingCount={worker.ratingCount}
              detail={
                worker.jobsCompleted > 0
                  ? t('workers.jobCount', { count: worker.jobsCompleted })
                  : undefined
              }
            />
          )}
        </View>
      </ScalePressable>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  text: { flex: 1, gap: spacing.xxs },
});
