import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { LoadingView } from '../ui/LoadingView';
import { Skeleton } from '../ui/Skeleton';

const BUBBLE_WIDTHS = ['62%', '48%', '74%', '56%', '40%'] as const;

export function ThreadSkeleton(): ReactElement {
  return (
    <LoadingView style={styles.thread}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 1 && styles.ownRow}>
          <Skeleton width={width} height={sizes.compactControl} radius={radii.card} />
        </View>
      ))}
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  thread: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.lg,
    padding: spacing.lg,
    overflow: 'hidden',
  },
  ownRow: { alignItems: 'flex-end' },
});
