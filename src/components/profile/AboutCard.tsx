import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserProfile } from '../../lib/api/models';
import { useFormat } from '../../lib/hooks/useFormat';
import { toCalendarDate } from '../../lib/utils/calendarDate';
import { CategoryChip } from '../categories/CategoryChip';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';

interface AboutCardProps {
  profile: UserProfile;
}

export function AboutCard({ profile }: AboutCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const month = formatDate(toCalendarDate(new Date(profile.createdAt)), 'longMonthYear');

  return (
    <Card>
      {profile.bio !== null && <AppText>{profile.bio}</AppText>}
      {profile.bio === null && profile.allowedActions.includes('edit') && (
        <AppText>{t('profile.completeHint')}</AppText>
      )}
      {profile.skills.length > 0 && (
        <ChipGroup>
          {profile.skills.map((skill) => (
            <CategoryChip key={skill} category={skill} />
          ))}
        </ChipGroup>
      )}
      <AppText variant="small" color="textMuted">
        {t('profile.memberSince', { month })}
      </AppText>
    </Card>
  );
}
