import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';

export function JobFormSkeleton(): ReactElement {
  return (
    <>
      <Card style={styles.summary}>
        <Skeleton width={48} height={48} radius={radii.pill} />
        <View style={styles.lines}>
          <Skeleton width="60%" height={16} />
          <Skeleton width="85%" height={12} />
        </View>
      </Card>
      <SectionSkeleton />
      <SectionSkeleton />
      <SectionSkeleton />
    </>
  );
}

function SectionSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width={88} height={20} />
      <Skeleton width="75%" height={sizes.chip} radius={radii.pill} />
      <Skeleton width={112} height={14} />
      <Skeleton height={sizes.control} radius={radii.control} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
});
