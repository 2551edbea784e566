import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Applicant } from '../../lib/api/models';
import type { ApplicantSection } from '../../lib/utils/applicantRows';
import { AppText } from '../ui/AppText';
import { SectionHeader } from '../ui/SectionHeader';

interface ApplicantSectionHeaderProps {
  section: ApplicantSection;
  applicants: Applicant[];
}

export function ApplicantSectionHeader({
  section,
  applicants,
}: ApplicantSectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const hasUnconfirmedHire = applicants.some(
    ({ displayStatus, isConfirmed }) => displayStatus === 'hired' && !isConfirmed,
  );

  return (
    <View>
      <SectionHeader title={t(`applicants.sections.${section}`)} detail={applicants.length} />
      {hasUnconfirmedHire && (
        <AppText variant="small" color="textMuted">
          {t('applicants.confirmationHint')}
        </AppText>
      )}
    </View>
  );
}
