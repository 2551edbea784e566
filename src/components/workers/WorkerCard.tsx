import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { DirectoryWorker } from '../../lib/api/models';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { getPlaceName } from '../../lib/utils/jobLocation';
import { CategoryGlyph } from '../categories/CategoryGlyph';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconText } from '../ui/IconText';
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
      style={({ pressed }) => pressed && styles.pressed}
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
          <IconText icon="location-outline" text={`${placeName}\u00a0·\u00a0${distance}`} />
          {worker.yearsExperience ? (
            <IconText
              icon="hammer-outline"
              text={t('workers.experience', { count: worker.yearsExperience })}
            />
          ) : null}
          {isNarrow && <View style={styles.action}>{action}</View>}
        </View>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  skills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + spacing.xxs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  action: { marginLeft: 'auto' },
});
