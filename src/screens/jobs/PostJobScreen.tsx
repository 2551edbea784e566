import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RepostCard } from '../../components/jobForm/RepostCard';
import { TemplateCard } from '../../components/jobForm/TemplateCard';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { TabHeader } from '../../components/ui/TabHeader';
import { CATEGORIES } from '../../constants/categories';
import { spacing } from '../../constants/theme';
import { useEmployerOverview } from '../../lib/hooks/useEmployerJobs';

export function PostJobScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastPostedJob = useEmployerOverview().data?.lastPostedJob;

  return (
    <ScrollScreen
      header={
        <TabHeader title={t('jobForm.templatesTitle')} subtitle={t('jobForm.templatesSubtitle')} />
      }
    >
      {lastPostedJob?.allowedActions.includes('repost') && <RepostCard job={lastPostedJob} />}
      <View style={styles.grid}>
        {CATEGORIES.map((category) => (
          <TemplateCard
            key={category}
            category={category}
            onPress={() => navigation.navigate('JobForm', { mode: 'create', category })}
          />
        ))}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
