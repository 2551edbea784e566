import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { Skeleton } from '../ui/Skeleton';

export function JobDetailSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width={88} height={24} radius={radii.pill} />
      <Skeleton width="80%" height={34} />
      <Skeleton height={66} radius={radii.card} />
      <DetailRowSkeleton />
      <DetailRowSkeleton />
      <DetailRowSkeleton />
      <Skeleton height={16} />
      <Skeleton width="70%" height={16} />
      <Skeleton height={74} radius={radii.card} />
      <Skeleton height={164} radius={radii.card} />
    </>
  );
}

function DetailRowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={40} height={40} radius={radii.pill} />
      <View style={styles.lines}>
        <Skeleton width="60%" height={14} />
        <Skeleton width="40%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
