import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Review } from '../../lib/api/models';
import { useDisplayName } from '../../lib/hooks/useDisplayName';
import { useFormat } from '../../lib/hooks/useFormat';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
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
        <Avatar name={raterName} size={40} />
        <View style={styles.rater}>
          <AppText variant="bodyStrong">{raterName}</AppText>
          <AppText variant="caption" color="textMuted">
            {t(`categories.${review.category}`)} · {month}
          </AppText>
        </View>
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
      <View style={styles.rating}>
        <Stars value={review.stars} size={16} />
        {review.wasPaidAsAgreed === true && (
          <Tag tone="success" icon="checkmark" label={t('profile.reviews.paid')} />
        )}
        {review.wasPaidAsAgreed === false && (
          <Tag tone="danger" icon="close" label={t('profile.reviews.notPaid')} />
        )}
      </View>
      {review.comment !== null && <AppText>{review.comment}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rater: { flex: 1 },
  reportButton: { marginVertical: -spacing.xs, marginHorizontal: -spacing.md },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
