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

  return (
    <View style={styles.row}>
      <View role="img" aria-label={t('profile.rating')} style={styles.star}>
        <Icon
          name={isRated ? 'star' : 'star-outline'}
          size={14}
          color={isRated ? 'accent' : 'textMuted'}
        />
      </View>
      <AppText variant="small" color="textMuted" style={styles.text}>
        {isRated && <AppText variant="label">{ratingAvg.toFixed(1)}</AppText>}
        {isRated ? ` (${ratingCount})` : t('profile.new')}
        {detail !== undefined && ' · '}
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The baseline keeps the star on the first line at any text size.
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  star: { top: 1 },
  text: { flexShrink: 1 },
});
