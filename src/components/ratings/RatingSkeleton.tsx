import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { Skeleton } from '../ui/Skeleton';

export function RatingSkeleton(): ReactElement {
  return (
    <View style={styles.column}>
      <Skeleton width={80} height={80} radius={radii.pill} />
      <Skeleton width={240} height={24} />
      <Skeleton width={160} height={14} />
      <Skeleton width={280} height={48} radius={radii.control} />
      <Skeleton width="100%" height={104} radius={radii.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.lg },
});
