import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useMe } from '../../lib/hooks/useAccount';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { IconText } from '../ui/IconText';

/** States whether job alerts are on, where they apply and what limits them. */
export function JobAlertIntro(): ReactElement {
  const { t } = useTranslation();
  const { jobAlert, homeLabel } = useMe();

  return (
    <Card variant="tinted">
      <View style={styles.header}>
        <IconCircle icon="notifications" size={48} tone={jobAlert ? 'accent' : 'surface'} />
        <AppText role="heading" variant="title" style={styles.text}>
          {jobAlert ? t('alerts.isOn') : t('alerts.headline')}
        </AppText>
      </View>
      <AppText>{t('alerts.intro', { homeLabel })}</AppText>
      <View style={styles.limits}>
        <IconText icon="today-outline" text={t('alerts.dailyLimit')} />
        <IconText icon="moon-outline" text={t('alerts.quietHours')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  limits: { gap: spacing.sm },
  text: { flex: 1 },
});
