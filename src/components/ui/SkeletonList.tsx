import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Skeleton } from './Skeleton';

interface SkeletonListProps {
  variant?: 'card' | 'row';
  count?: number;
}

export function SkeletonList({ variant = 'card', count = 4 }: SkeletonListProps): ReactElement {
  const Item = variant === 'card' ? SkeletonCard : SkeletonRow;

  return (
    <View style={styles[variant]}>
      {Array.from({ length: count }, (_, index) => (
        <Item key={index} />
      ))}
    </View>
  );
}

function SkeletonCard(): ReactElement {
  return (
    <Card>
      <SkeletonRow>
        <Skeleton width={60} height={26} />
      </SkeletonRow>
      <Divider />
      <Skeleton width="45%" height={14} />
    </Card>
  );
}

function SkeletonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.item}>
      <Skeleton width={48} height={48} radius={radii.pill} />
      <View style={styles.lines}>
        <Skeleton width="85%" height={16} />
        <Skeleton width="55%" height={12} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { gap: spacing.xxxl, paddingVertical: spacing.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
