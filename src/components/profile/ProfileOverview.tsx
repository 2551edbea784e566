import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatLanguageNames } from '../../constants/spokenLanguages';
import { spacing } from '../../constants/theme';
import type { UserProfile } from '../../lib/api/models';
import { useFormat } from '../../lib/hooks/useFormat';
import { toCalendarDate } from '../../lib/utils/calendarDate';
import { AppText } from '../ui/AppText';
import { AboutCard } from './AboutCard';
import { FinishProfileCard } from './FinishProfileCard';
import { PayTallyCard } from './PayTallyCard';
import { ProfileHeader } from './ProfileHeader';
import { ProfileStats } from './ProfileStats';
import { RatingBreakdown } from './RatingBreakdown';

interface ProfileOverviewProps {
  profile: UserProfile;
}

/** Everything on a public profile above its reviews. */
export function ProfileOverview({ profile }: ProfileOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const month = formatDate(toCalendarDate(new Date(profile.createdAt)), 'longMonthYear');
  const isOwnWorkerProfile =
    profile.allowedActions.includes('edit') && profile.roles.includes('worker');
  const languageNames = formatLanguageNames(profile.languages);

  return (
    <View style={styles.overview}>
      <ProfileHeader user={profile}>
        <AppText variant="small" color="textMuted" align="center">
          {[profile.homeLabel, languageNames].filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center">
          {t('profile.memberSince', { month })}
        </AppText>
      </ProfileHeader>
      <ProfileStats profile={profile} />
      {profile.payAnswerCount > 0 && (
        <PayTallyCard paidCount={profile.paidAsAgreedCount} answerCount={profile.payAnswerCount} />
      )}
      {isOwnWorkerProfile && <FinishProfileCard />}
      <AboutCard bio={profile.bio} skills={profile.skills} />
      <RatingBreakdown starCounts={profile.starCounts} ratingCount={profile.ratingCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingBottom: spacing.md },
});
