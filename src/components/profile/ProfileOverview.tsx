import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LANGUAGE_NAMES } from '../../constants/spokenLanguages';
import { spacing } from '../../constants/theme';
import type { UserProfile } from '../../lib/api/models';
import { AppText } from '../ui/AppText';
import { AboutCard } from './AboutCard';
import { PayTallyCard } from './PayTallyCard';
import { ProfileHeader } from './ProfileHeader';
import { ProfileStats } from './ProfileStats';
import { RatingBreakdown } from './RatingBreakdown';

interface ProfileOverviewProps {
  profile: UserProfile;
}

/** Everything on a public profile above its reviews. */
export function ProfileOverview({ profile }: ProfileOverviewProps): ReactElement {
  const languageNames = profile.languages.map((language) => LANGUAGE_NAMES[language]).join(', ');

  return (
    <View style={styles.overview}>
      <ProfileHeader user={profile}>
        <AppText variant="small" color="textMuted" align="center">
          {[profile.homeLabel, languageNames].filter(Boolean).join(' · ')}
        </AppText>
      </ProfileHeader>
      <ProfileStats profile={profile} />
      {profile.payAnswerCount > 0 && (
        <PayTallyCard paidCount={profile.paidAsAgreedCount} answerCount={profile.payAnswerCount} />
      )}
      <AboutCard profile={profile} />
      <RatingBreakdown starCounts={profile.starCounts} ratingCount={profile.ratingCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingBottom: spacing.md },
});
