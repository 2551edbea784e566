import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface RatingSummaryProps {
  ratingAvg: number;
  ratingCount: number;
  /** A string or an AppText, appended after a separator. */
  detail?: ReactNode;
}

export function RatingSummary({
  ratingAvg,
  ratingCount,
  detail,
}: RatingSummaryProps): ReactElement {
  const { t } = useTranslation();
  const isRated = ratingCount > 0;
  // On a job card, "New" alone would seem to describe the job.
  const unratedText = detail === undefined ? t('profile.newOnSunup') : t('profile.new');

  return (
    <View style={styles.row}>
      {isRated && (
        <View accessible role="img" aria-label={t('profile.rating')} style={styles.star}>
          <Icon name="star" size={14} color="accent" />
        </View>
      )}
      <AppText variant="small" color="textMuted" style={styles.text}>
        {isRated && <AppText variant="label">{ratingAvg.toFixed(1)}</AppText>}
        {isRated ? ` (${ratingCount})` : unratedText}
        {detail !== undefined && ' · '}
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  star: { paddingTop: spacing.xxs },
  text: { flexShrink: 1 },
});
