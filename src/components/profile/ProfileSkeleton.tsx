import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';

export function ProfileSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.header}>
        <Skeleton width={96} height={96} radius={radii.pill} />
        <Skeleton width={140} height={22} />
        <Skeleton width={200} height={14} />
        <Skeleton width={150} height={10} />
      </View>
      <Card style={styles.stats}>
        <Skeleton width={64} height={44} />
        <Skeleton width={64} height={44} />
        <Skeleton width={64} height={44} />
      </Card>
      <Card>
        <Skeleton height={16} />
        <Skeleton width="70%" height={16} />
        <Skeleton width={110} height={36} radius={radii.pill} />
      </Card>
      <Card>
        <Skeleton width={90} height={18} />
        <Skeleton height={88} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  stats: { flexDirection: 'row', justifyContent: 'space-around' },
});
