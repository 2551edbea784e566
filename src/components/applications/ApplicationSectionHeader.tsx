import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
  const workRecordLink = (
    <TextLink
      icon="receipt-outline"
      label={t('workRecord.title')}
      onPress={() => navigation.navigate('WorkRecord')}
    />
  );

  return (
    <SectionHeader
      title={t(`applications.groups.${section}`)}
      detail={count}
      action={section === 'done' && workRecordLink}
    />
  );
}
