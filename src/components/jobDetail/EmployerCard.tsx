import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { UserSummary } from '../../lib/api/models';
import { useDisplayName } from '../../lib/hooks/useDisplayName';
import { RatingSummary } from '../profile/RatingSummary';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

export function EmployerCard({ employer }: { employer: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useDisplayName()(employer);
  const { paidAsAgreedCount: paidCount, payAnswerCount: answerCount } = employer;

  function openProfile(): void {
    navigation.navigate('UserProfile', { userId: employer.id });
  }

  return (
    <Card
      variant="outlined"
      onPress={employer.isDeleted ? undefined : openProfile}
      style={styles.card}
    >
      <Avatar name={name} photoUrl={employer.photoUrl} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {name}
        </AppText>
        <View style={styles.reputation}>
          <RatingSummary ratingAvg={employer.ratingAvg} ratingCount={employer.ratingCount} />
          {answerCount > 0 && (
            <AppText variant="label" color={paidCount === answerCount ? 'success' : 'warning'}>
              {t('jobDetail.paidAsAgreed', { paidCount, answerCount })}
            </AppText>
          )}
        </View>
      </View>
      {!employer.isDeleted && <Icon name="chevron-forward" color="textMuted" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flex: 1, gap: spacing.xxs, marginRight: -spacing.md },
  reputation: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
