import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ApplicationSection } from '../../lib/utils/applicationRows';
import { SectionHeader } from '../ui/SectionHeader';
import { TextLink } from '../ui/TextLink';

interface ApplicationSectionHeaderProps {
  section: ApplicationSection;
  count: number;
}

export function ApplicationSectionHeader({
  section,
  count,
}: ApplicationSectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <SectionHeader title={t(`applications.groups.${section}`)} detail={count} />
      {section === 'done' && (
        <TextLink
          icon="receipt-outline"
          label={t('workRecord.title')}
          onPress={() => navigation.navigate('WorkRecord')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
