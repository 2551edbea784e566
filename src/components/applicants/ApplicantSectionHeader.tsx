import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import type { ApplicantSection } from '../../lib/utils/applicantRows';
import { ConfirmedCountTag } from '../jobs/ConfirmedCountTag';
import { SectionHeader } from '../ui/SectionHeader';

interface ApplicantSectionHeaderProps {
  section: ApplicantSection;
  count: number;
  job: Job | undefined;
}

export function ApplicantSectionHeader({
  section,
  count,
  job,
}: ApplicantSectionHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <SectionHeader title={t(`applicants.sections.${section}`)} detail={count} />
      {section === 'hired' && count > 1 && job && <ConfirmedCountTag job={job} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
