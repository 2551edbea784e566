import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Review } from '../../lib/api/models';
import { useDisplayName } from '../../lib/hooks/useDisplayName';
import { useFormat } from '../../lib/hooks/useFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Stars } from '../ui/Stars';
import { Tag } from '../ui/Tag';

interface ReviewCardProps {
  review: Review;
}

export function ReviewCard({ review }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const getDisplayName = useDisplayName();
  const raterName = getDisplayName(review.rater);
  const month = formatDate(`${review.month}-01`, 'shortMonthYear');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.rater}>
          <AppText variant="bodyStrong">{raterName}</AppText>
          <AppText variant="caption" color="textMuted">
            {t(`categories.${review.category}`)} · {month}
          </AppText>
        </View>
        <Stars value={review.stars} />
        {!review.isOwn && (
          <IconButton
            icon="flag-outline"
            variant="plain"
            label={t('profile.reviews.report', { name: raterName })}
            onPress={() =>
              navigation.navigate('Report', { targetType: 'rating', targetId: review.id })
            }
            style={styles.reportButton}
          />
        )}
      </View>
      {review.comment !== null && <AppText>{review.comment}</AppText>}
      {review.wasPaidAsAgreed === true && (
        <Tag tone="success" icon="checkmark" label={t('profile.reviews.paid')} />
      )}
      {review.wasPaidAsAgreed === false && (
        <Tag tone="danger" icon="close" label={t('profile.reviews.notPaid')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  rater: { flex: 1, paddingRight: spacing.sm },
  reportButton: { marginVertical: -spacing.xs, marginRight: -spacing.md },
});
