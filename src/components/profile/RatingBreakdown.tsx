import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';
import { SectionCard } from '../ui/SectionCard';

interface RatingBreakdownProps {
  /** The number of published 1-star to 5-star ratings, in that order. */
  starCounts: number[];
  /** Includes ratings that are not published yet. */
  ratingCount: number;
}

export function RatingBreakdown({ starCounts, ratingCount }: RatingBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const publishedCount = starCounts.reduce((sum, count) => sum + count, 0);
  const rows = starCounts.map((count, index) => ({ stars: index + 1, count })).reverse();

  return (
    <SectionCard title={t('profile.reviews.title')}>
      {ratingCount === 0 && <AppText color="textMuted">{t('profile.reviews.empty')}</AppText>}
      {publishedCount > 0 && (
        <View style={styles.rows}>
          {rows.map(({ stars, count }) => (
            <View key={stars} style={styles.row}>
              <AppText aria-hidden variant="caption" color="textMuted" style={styles.stars}>
                {stars}
              </AppText>
              <ProgressBar
                color="accent"
                label={t('common.stars', { count: stars })}
                progress={count / publishedCount}
              />
              <AppText variant="caption" color="textMuted" align="right" style={styles.count}>
                {count}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {publishedCount < ratingCount && (
        <AppText variant="small" color="textMuted">
          {t('profile.reviews.unpublished')}
        </AppText>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stars: { fontVariant: ['tabular-nums'] },
  count: { minWidth: spacing.xxl },
});
