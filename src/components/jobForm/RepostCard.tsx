import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import { useJobText } from '../../lib/hooks/useJobText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';

/** Offers an earlier job as an alternative to the templates. */
export function RepostCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTitle } = useJobText();

  return (
    <Card
      variant="tinted"
      onPress={() => navigation.navigate('JobForm', { mode: 'repost', jobId: job.id })}
      style={styles.card}
    >
      <IconCircle icon="repeat" size={52} tone="surface" />
      <View style={styles.text}>
        <AppText variant="heading">{t('jobForm.headers.repost')}</AppText>
        <AppText variant="small" color="textMuted" numberOfLines={2}>
          {getTitle(job)}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flex: 1 },
});
