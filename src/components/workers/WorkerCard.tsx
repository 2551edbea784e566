import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { DirectoryWorker } from '../../lib/api/models';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { getPlaceName } from '../../lib/utils/jobLocation';
import { CategoryGlyph } from '../categories/CategoryGlyph';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon, type IconName } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { WorkerHeading } from './WorkerHeading';

interface WorkerCardProps {
  worker: DirectoryWorker;
  action: ReactNode;
}

export function WorkerCard({ worker, action }: WorkerCardProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const navigation = useNavigation();
  const placeName = getPlaceName({ placeLabel: worker.homeLabel });
  const distance = t('jobs.distance', { distanceKm: Math.max(worker.distanceKm, 1) });

  // The outer Pressable only enlarges the touch area. Screen readers use the buttons inside it.
  return (
    <Pressable
      accessible={false}
      importantForAccessibility="no"
      onPress={() => navigation.navigate('UserProfile', { userId: worker.id })}
    >
      <Card>
        <WorkerHeading worker={worker} actions={!isNarrow && action} />
        {worker.skills.length > 0 && (
          <View style={styles.skills}>
            {worker.skills.map((skill) => (
              <Tag
                key={skill}
                tone="neutral"
                label={t(`categories.${skill}`)}
                leading={<CategoryGlyph category={skill} size={14} />}
              />
            ))}
          </View>
        )}
        <Divider />
        <View style={styles.footer}>
          <View style={styles.details}>
            <WorkerDetail icon="location-outline" text={`${placeName}\u00a0·\u00a0${distance}`} />
            {worker.yearsExperience ? (
              <WorkerDetail
                icon="hammer-outline"
                text={t('workers.experience', { count: worker.yearsExperience })}
              />
            ) : null}
          </View>
          {isNarrow && action}
        </View>
      </Card>
    </Pressable>
  );
}

function WorkerDetail({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={16} color="textMuted" />
      <AppText variant="small" color="textMuted" style={styles.detailText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  skills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + spacing.xxs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  detail: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  detailText: { flexShrink: 1 },
});
