import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { Skeleton } from '../ui/Skeleton';

const BUBBLE_WIDTHS = ['62%', '48%', '74%', '56%', '40%'] as const;

export function ThreadSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.thread}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 1 && styles.ownRow}>
          <Skeleton width={width} height={sizes.compactControl} radius={radii.card} />
        </View>
      ))}
    </View>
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
