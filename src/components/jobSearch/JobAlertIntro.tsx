import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useMe } from '../../lib/hooks/useAccount';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';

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
        <LimitRow icon="today-outline" text={t('alerts.dailyLimit')} />
        <LimitRow icon="moon-outline" text={t('alerts.quietHours')} />
      </View>
    </Card>
  );
}

function LimitRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.limit}>
      <Icon name={icon} size={18} color="primary" />
      <AppText variant="small" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  limits: { gap: spacing.sm },
  limit: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
